import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const SETTINGS = {
  BUNDLE_ID: 'org.example.blocker',
  APPLE_TEAM_ID: 'ABCDE12345',
  APP_GROUP: 'group.org.example.shared',
};
const FILTER = { 'com.apple.developer.networking.networkextension': ['content-filter-provider'] };
const GROUP = { 'com.apple.security.application-groups': [SETTINGS.APP_GROUP] };
const WIFI = { 'com.apple.developer.networking.wifi-info': true };
const INPUTS = ['package.json', 'app.config.ts', 'modules', 'targets', 'tools', 'src/model'];

// A copy, so that a developer's own ios/ folder is left alone.
const root = mkdtempSync(join(tmpdir(), 'prebuild-'));
let project = null;

const run = (...command) =>
  execFileSync('npx', command, {
    cwd: root,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
const inIos = (...path) => join(root, 'ios', ...path);
const readPlist = (path) => plist.parse(readFileSync(inIos(path), 'utf8'));
const targetNamed = (name) => project.props.targets.find(({ props }) => props.name === name);
const settingsOf = (owner) =>
  owner.props.buildConfigurationList.props.buildConfigurations.map(
    ({ props }) => props.buildSettings,
  );
const namesIn = (phase) => phase.props.files.map((file) => file.getDisplayName());

beforeAll(() => {
  const filter = (path) => !path.endsWith('.build');
  for (const path of INPUTS) cpSync(path, join(root, path), { recursive: true, filter });
  for (const path of ['node_modules', 'generated']) symlinkSync(resolve(path), join(root, path));
  run('expo', 'prebuild', '--platform', 'ios', '--no-install');
  project = XcodeProject.open(inIos('PrivacyBlocker.xcodeproj/project.pbxproj')).rootObject;
}, 180_000);

afterAll(() => rmSync(root, { recursive: true }));

test.each([
  ['PrivacyBlocker', '', { ...FILTER, ...GROUP, ...WIFI }],
  ['FilterData', '.filter-data', { ...FILTER, ...GROUP }],
  ['FilterControl', '.filter-control', { ...FILTER, ...GROUP, ...WIFI }],
  ['SafariBlocker', '.safari-blocker', GROUP],
])('%s has its bundle id, team, iOS version and entitlements', (name, suffix, entitlements) => {
  for (const settings of settingsOf(targetNamed(name))) {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(SETTINGS.BUNDLE_ID + suffix);
    expect(settings.DEVELOPMENT_TEAM).toBe(SETTINGS.APPLE_TEAM_ID);
    expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(18);
    expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual(entitlements);
  }
});

describe.each([
  ['FilterData', 'com.apple.networkextension.filter-data', 'FilterDataProvider'],
  ['FilterControl', 'com.apple.networkextension.filter-control', 'FilterControlProvider'],
  ['SafariBlocker', 'com.apple.Safari.content-blocker', 'ContentBlockerRequestHandler'],
])('%s', (name, point, principal) => {
  test('names its extension point and a class that it has', () => {
    const [{ INFOPLIST_FILE }] = settingsOf(targetNamed(name));
    expect(readPlist(INFOPLIST_FILE)).toEqual({
      AppGroup: '$(APP_GROUP)',
      NSExtension: {
        NSExtensionPointIdentifier: point,
        NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${principal}`,
      },
    });
    const source = readFileSync(inIos(INFOPLIST_FILE, '..', `${principal}.swift`), 'utf8');
    expect(source).toContain(`class ${principal}:`);
  });

  test('links the core, and is built with the app and embedded in it', () => {
    const app = targetNamed('PrivacyBlocker');
    const extension = targetNamed(name);
    expect(namesIn(extension.getFrameworksBuildPhase())).toContain('FilterCore');
    expect(app.props.dependencies.map(({ props }) => props.target.uuid)).toContain(extension.uuid);
    expect(namesIn(app.getCopyBuildPhaseForTarget(extension))).toContain(`${name}.appex`);
  });
});

test.each(['FilterData', 'FilterControl'])(
  '%s has NetworkExtension and the shared glue',
  (name) => {
    const provider = targetNamed(name);
    const glue = provider.props.fileSystemSynchronizedGroups.at(-1).props.path;
    expect(namesIn(provider.getFrameworksBuildPhase())).toContain('NetworkExtension.framework');
    expect(existsSync(inIos(glue, 'NEFilterFlow+Attempt.swift'))).toBe(true);
  },
);

test('the project finds the Swift package and hands the app group to its targets', () => {
  const [{ props: core }] = project.props.packageReferences;
  expect(existsSync(inIos(core.relativePath, 'Package.swift'))).toBe(true);
  for (const settings of settingsOf(project)) expect(settings.APP_GROUP).toBe(SETTINGS.APP_GROUP);
});

test('the app asks only for what it uses, and opens reports and backups', () => {
  const info = readPlist('PrivacyBlocker/Info.plist');
  expect(info.AppGroup).toBe(SETTINGS.APP_GROUP);
  expect(info.UIBackgroundModes).toContain('processing');
  expect(Object.keys(info).filter((key) => /Location|Motion|Camera|Photo/.test(key))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes)).toEqual([
    'public.ndjson',
    'public.json',
  ]);
});

test('the app starts from a scene, as the iOS 27 SDK demands', () => {
  const { UISceneConfigurations } = readPlist(
    'PrivacyBlocker/Info.plist',
  ).UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  const delegate = readFileSync(inIos('PrivacyBlocker/AppDelegate.swift'), 'utf8');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
});

test('the app has an icon and a privacy manifest', () => {
  const icon = 'PrivacyBlocker/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
  expect(existsSync(inIos(icon))).toBe(true);
  expect(readPlist('PrivacyBlocker/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

test('the profile for supervised phones names the app', () => {
  expect(readPlist('supervised.mobileconfig').PayloadContent).toMatchObject([
    {
      PayloadType: 'com.apple.webcontent-filter',
      FilterType: 'Plugin',
      PluginBundleID: SETTINGS.BUNDLE_ID,
      FilterSockets: true,
    },
  ]);
});

test('CocoaPods will link the local module', () => {
  const { modules } = JSON.parse(run('expo-modules-autolinking', 'resolve', '-p', 'apple', '-j'));
  expect(modules.find(({ packageName }) => packageName === 'net-filter')).toMatchObject({
    pods: [{ podName: 'NetFilter' }],
    modules: [{ class: 'NetFilterModule' }],
    appDelegateSubscribers: ['ForegroundNotices'],
  });
});
