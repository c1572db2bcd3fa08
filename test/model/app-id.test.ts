import { expect, test } from 'vitest';
import { normaliseAppId, spelledDomain } from '../../src/model/app-id';
import { isPublicSuffix } from '../../src/model/host';

test.each([
  ['A1B2C3D4E5.com.example.chat', 'com.example.chat'],
  ['A1B2C3D4E5.A1B2C3D4E5.com.example.old', 'com.example.old'],
  ['.com.apple.mobilesafari', 'com.apple.mobilesafari'],
  ['com.example.chat.NotificationService', 'com.example.chat'],
  ['com.example.chat.ios.ShareExtension', 'com.example.chat.ios'],
  ['com.example.chat.NotificationServiceExt', 'com.example.chat'],
  ['com.example.chat.watchkitapp', 'com.example.chat'],
  ['com.example.chat.pro', 'com.example.chat.pro'],
  ['com.example.widget', 'com.example.widget'],
  ['', 'unknown'],
])('traffic of %j belongs to %s', (identifier, appId) => {
  expect(normaliseAppId(identifier)).toBe(appId);
});

test.each([
  ['com.Example.chat', 'example.com'],
  ['uk.co.example.app', 'example.co.uk'],
  ['io.github.someone.app', 'someone.github.io'],
  ['uk.co', null],
  ['pinterest', null],
])('%s spells %s', (appId, domain) => {
  expect(spelledDomain(appId, isPublicSuffix)).toBe(domain);
});
