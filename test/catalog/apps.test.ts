import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BROWSER_IDS, catalogAppName, SAFARI_ID } from '../../src/catalog/apps';
import { MAX_APP_ID_LENGTH } from '../../src/model/app-id';

test.each([
  ['com.burbn.instagram', 'Instagram'],
  ['com.apple.mobilesms', 'Messages'],
  ['com.apple.apsd', 'Push notifications'],
])('%s is known as %s', (appId, name) => {
  expect(catalogAppName(appId)).toBe(name);
});

test.each([
  ['com.acme.ios', 'Acme'],
  ['uk.co.acme.mobile.prod', 'Acme'],
  ['com.acme.AcmeApp-iPhone', 'Acme'],
  ['com.acme.RoadTrip', 'Road Trip'],
  ['com.acme.royalgrammarschool', 'Royal Grammar School'],
  ['com.acme.tankstars2', 'Tank Stars 2'],
  ['com.acme.BBCWeather', 'BBC Weather'],
  ['com.acme.100doors', '100 Doors'],
  ['de.acme.fahrplan', 'Fahrplan'],
  ['com.acme.studios', 'Acme Studios'],
  ['com.example.chat', 'Example Chat'],
  ['com.acme.x176560075', 'Acme'],
  ['ru.khl.khl-app', 'KHL'],
  ['SecureSamba', 'Secure Samba'],
  ['cn.acme.天气预报大全', '天气预报大全'],
  ['com.1415229034.1058', 'com.1415229034.1058'],
])('%s reads as %s', (appId, name) => {
  expect(catalogAppName(appId)).toBe(name);
});

test('another maker’s app does not pass for a well-known one', () => {
  expect(catalogAppName('com.acme.Instagram')).toBe('Acme Instagram');
});

test('every id gets a name', () => {
  const unit = fc.constantFrom(...'aZ9.-_é', 'com.', 'ios', 'app');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: MAX_APP_ID_LENGTH }), (appId) => {
      expect(catalogAppName(appId)).toMatch(/^\S+( \S+)*$/);
    }),
  );
});

test('Safari is a browser', () => {
  expect(BROWSER_IDS).toContain(SAFARI_ID);
});
