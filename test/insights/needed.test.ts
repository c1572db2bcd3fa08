import { expect, test } from 'vitest';
import { SAFARI_ID } from '../../src/catalog/apps';
import { canBecomeNeeded } from '../../src/catalog/needed';
import { neededStatusOf } from '../../src/insights/needed';
import { parseSetup } from '../../src/policy/parse-setup';

const CHAT = 'com.example.chat';
const LEARNED = { appId: CHAT, domain: 'abtasty.com' };

const factsWith = (setup = {}) => ({
  setup: parseSetup({ version: 1, ...setup }),
  findings: { learnedNeeded: [LEARNED, { appId: CHAT, domain: 'yahoo.com' }] },
});

test.each([
  [CHAT, 'api.example.com', null, 'firstParty'],
  [CHAT, 'graph.facebook.com', null, 'breaksApps'],
  [CHAT, 'abtasty.com', 'needed', 'learned'],
  [CHAT, 'eu.abtasty.com', 'maybe', 'learned'],
  [CHAT, 'api.yahoo.com', null, 'learned'],
  [CHAT, 'ads.yahoo.com', null, null],
  [CHAT, 'criteo.com', 'maybe', 'maybe'],
  [CHAT, 'criteo.com', 'harmless', null],
  ['org.example.game', 'abtasty.com', null, null],
  [SAFARI_ID, 'graph.facebook.com', null, null],
  [SAFARI_ID, 'metrics.apple.com', null, null],
])('for %s, %s judged %s is %s', (appId, host, judged, status) => {
  expect(neededStatusOf(factsWith(), appId, host, judged)).toBe(status);
});

test('what was learned and undone is not needed', () => {
  const facts = factsWith({ notNeeded: [LEARNED] });
  expect(neededStatusOf(facts, CHAT, LEARNED.domain, 'needed')).toBeNull();
});

test('a host beneath a learned domain can be undone by itself', () => {
  const facts = factsWith({ notNeeded: [{ appId: CHAT, domain: 'eu.abtasty.com' }] });
  expect(neededStatusOf(facts, CHAT, 'eu.abtasty.com', null)).toBeNull();
  expect(neededStatusOf(facts, CHAT, 'abtasty.com', 'needed')).toBe('learned');
});

test('advertising, fingerprinting and the Top 50 cannot retry their way past the lists', () => {
  const hosts = ['criteo.com', 'fpjs.io', 'app-measurement.com', 'abtasty.com'];
  expect(hosts.filter(canBecomeNeeded)).toEqual(['abtasty.com']);
});
