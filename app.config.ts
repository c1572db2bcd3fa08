// Expo compiles only this file. tsx lets it import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { readBuildSettings } from './tools/build-settings';

const PRIVACY_REPORT_TYPE = 'public.ndjson';

/** Lets the share sheet hand over an App Privacy Report or a backup. */
const DOCUMENTS = {
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    { CFBundleTypeName: 'App Privacy Report', LSItemContentTypes: [PRIVACY_REPORT_TYPE] },
    { CFBundleTypeName: 'Backup', LSItemContentTypes: ['public.json'] },
  ].map((type) => ({ ...type, CFBundleTypeRole: 'Viewer', LSHandlerRank: 'Alternate' })),
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: PRIVACY_REPORT_TYPE,
      UTTypeDescription: 'Newline-delimited JSON',
      UTTypeConformsTo: ['public.text'],
      UTTypeTagSpecification: { 'public.filename-extension': ['ndjson'] },
    },
  ],
};

/** Apple's codes for use within the app's own containers, to measure time, and before writing. */
const API_REASONS = {
  FileTimestamp: 'C617.1',
  UserDefaults: 'CA92.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const collected = (type: string) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const { config, teamId, appGroup } = readBuildSettings(process.env);

export default {
  name: 'Privacy Blocker',
  slug: 'privacy-blocker',
  version: config.appVersion,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './generated/icon.png',
  ios: {
    bundleIdentifier: config.ownAppId,
    appleTeamId: teamId,
    deploymentTarget: '18.0',
    config: { usesNonExemptEncryption: false },
    infoPlist: DOCUMENTS,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...(config.sentryDsn ? [collected('CrashData')] : []),
        ...(config.relayAddress ? [collected('CustomerSupport')] : []),
      ],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  plugins: [
    ['./modules/net-filter/plugin/with-net-filter.ts', { appGroup }],
    // Built with Xcode 27, an app without scenes is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    'expo-iap',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'iOS tells the name of your Wi-Fi only to apps that may see your precise location. The name lets profiles and limits follow your networks. Your location is never read.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: { config },
} satisfies ExpoConfig;
