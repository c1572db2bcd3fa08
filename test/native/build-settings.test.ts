import { expect, test } from 'vitest';
import { configSchema } from '../../src/model/config';
import { readBuildSettings } from '../../tools/build-settings';

test('with nothing set, the build has no service and an app group after its bundle id', () => {
  const { config, appGroup } = readBuildSettings({ SENTRY_DSN: '', RELAY_ADDRESS: ' ' });
  expect(config).toEqual({
    ownAppId: 'com.example.privacyblocker',
    appVersion: expect.any(String),
  });
  expect(appGroup).toBe('group.com.example.privacyblocker');
});

test('every setting reaches the app in a form that it accepts', () => {
  const { config } = readBuildSettings({
    BUNDLE_ID: 'org.example.blocker',
    LIST_ADDRESS: 'https://lists.example.org',
    LIST_PUBLIC_KEY: `${'ab'.repeat(32)}\n`,
    RELAY_ADDRESS: 'https://relay.example.org',
    FEEDBACK_MAILBOX: 'hello@example.org',
    SENTRY_DSN: 'https://key@sentry.example.org/1',
    PRODUCT_ID: 'unlock',
  });
  const readBack = configSchema.parse(JSON.parse(JSON.stringify(config)));
  expect(Object.keys(readBack).sort()).toEqual(Object.keys(configSchema.shape).sort());
});

test.each([
  [{ BUNDLE_ID: 'my app' }, 'BUNDLE_ID'],
  [{ APPLE_TEAM_ID: 'team' }, 'APPLE_TEAM_ID'],
  [{ APP_GROUP: 'org.example.shared' }, 'APP_GROUP'],
  [{ RELAY_ADDRESS: 'http://relay.example.org' }, 'Use an https address'],
  [{ RELAY_ADDRESS: 'https://relay.example.org' }, 'FEEDBACK_MAILBOX'],
  [{ LIST_ADDRESS: 'https://lists.example.org' }, 'LIST_PUBLIC_KEY'],
])('%o is refused', (variables, words) => {
  expect(() => readBuildSettings(variables)).toThrow(words);
});
