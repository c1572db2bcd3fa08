import { describe, expect, test } from 'vitest';
import { BROWSER_IDS } from '../../src/catalog/apps';
import { createClassifier } from '../../src/catalog/classify';
import { entriesOf, entriesUnder, lookUp } from '../../src/catalog/companies';
import { firstPartyGrants, isFirstParty } from '../../src/catalog/first-party';
import { knownApps } from '../../src/catalog/known-apps';
import { isOnTop50, TOP_50 } from '../../src/catalog/trackers';
import { spelledDomain } from '../../src/model/app-id';
import { covers, isPublicSuffix } from '../../src/model/host';

test.each([
  ['com.example.chat', 'metrics.example.com', true],
  ['com.example.chat', 'notexample.com', false],
  ['uk.co.example.app', 'api.example.co.uk', true],
  ['uk.co.example.app', 'other.co.uk', false],
  ['io.github.someone.app', 'another.github.io', false],
  ['pinterest', 'ct.pinterest.com', true],
  ['com.burbn.instagram', 'scontent.xx.fbcdn.net', true],
  ['com.burbn.instagram', 'graph.facebook.com', true],
  ['com.burbn.instagram', 'an.facebook.com', false],
  ['com.facebook.Facebook', 'an.facebook.com', true],
  ['com.google.NotYetReleased', 'www.gstatic.com', true],
  ['com.google.Maps', 'googleads.g.doubleclick.net', false],
  ['com.google.Maps', 'firebaselogging-pa.googleapis.com', false],
  ['com.google.Maps', 'someone.appspot.com', false],
  ['com.amazon.Amazon', 'd111111abcdef8.cloudfront.net', false],
  ['com.shopify.NotInTheCatalog', 'monorail-edge.shopifysvc.com', true],
  ['com.oracle.NotInTheCatalog', 'dc.oracleinfinity.io', true],
  ['com.oracle.NotInTheCatalog', 'bluekai.com', false],
  ['com.gmail.someone.game', 'beacons.gvt2.com', false],
  ['com.unity.template.mobile', 'cdp.cloud.unity3d.com', false],
  ['com.unity3d.SomeonesGame', 'services.api.unity.com', false],
])('to %s, %s is first-party: %s', (appId, host, expected) => {
  expect(isFirstParty(appId, host)).toBe(expected);
});

test('the grants give every known app exactly what the rule does', () => {
  const wrong = knownApps().flatMap((app) => {
    const ownDomains = [app.domain, spelledDomain(app.id, isPublicSuffix)].filter(Boolean);
    const companyId = lookUp(ownDomains[0])?.company.id;
    const byRule = (host) => {
      if (ownDomains.some((domain) => covers(domain, host))) return true;
      const entry = lookUp(host);
      if (!entry || entry.company.id !== companyId || entry.hosting) return false;
      return !['advertising', 'fingerprinting'].includes(entry.category) && !isOnTop50(host);
    };
    const nearby = entriesOf(companyId).flatMap((entry) => [entry, ...entriesUnder(entry.domain)]);
    return [...ownDomains, ...TOP_50, ...nearby.map((entry) => entry.domain)]
      .map((domain) => `some.${domain}`)
      .filter((host) => isFirstParty(app.id, host) !== byRule(host))
      .map((host) => `${app.id} ${host}`);
  });
  expect(wrong).toEqual([]);
});

test('no grant repeats what an app’s id spells', () => {
  const appDomains = firstPartyGrants().flatMap((grant) => grant.appDomains);
  expect(appDomains).toContain('spotify.com');
  expect(appDomains).not.toContain('roku.com');
});

describe('classifying', () => {
  const classify = createClassifier((appId) => BROWSER_IDS.includes(appId));

  test.each([
    ['com.example.chat', 'googleads.g.doubleclick.net', 'google', 'advertising'],
    ['com.example.chat', 'graph.facebook.com', 'meta', 'analytics'],
    ['com.example.chat', 'fonts.gstatic.com', 'google', 'unknown'],
    ['com.example.chat', 'api.example.com', null, 'firstParty'],
    ['com.example.chat', 'example.org', null, 'unknown'],
    ['com.example.chat', null, null, 'unknown'],
    ['com.google.Maps', 'adservice.google.com', 'google', 'firstParty'],
    ['com.google.chrome.ios', 'adservice.google.com', 'google', 'advertising'],
  ])('%s reaching %s gives %s and %s', (appId, host, companyId, category) => {
    expect(classify(appId, host)).toEqual({ companyId, category });
  });
});
