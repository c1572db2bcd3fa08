import { describe, expect, test } from 'vitest';
import { allEntries, entriesUnder } from '../../src/catalog/companies';
import { LISTINGS_BY_THEME } from '../../src/catalog/data/all-companies';
import { knownApps } from '../../src/catalog/known-apps';
import { breaksApps, KNOWN_TO_BREAK_APPS, SYSTEM_SERVICES } from '../../src/catalog/needed';
import { READY_MADE_GROUPS } from '../../src/catalog/services';
import { fullList } from '../../src/catalog/trackers';
import { normaliseAppId } from '../../src/model/app-id';
import { domainSchema, isPublicSuffix } from '../../src/model/host';

const repeats = (values) => values.filter((value, at) => values.indexOf(value) !== at);
const domainsOf = (records) => records.map((record) => record.domain);
const sets = [...SYSTEM_SERVICES, ...READY_MADE_GROUPS];

describe('the catalog’s data', () => {
  test('names each company, domain and app once', () => {
    expect(repeats(LISTINGS_BY_THEME.flatMap(Object.keys))).toEqual([]);
    expect(repeats(domainsOf(allEntries()))).toEqual([]);
    expect(repeats(domainsOf(KNOWN_TO_BREAK_APPS))).toEqual([]);
    expect(repeats(knownApps().map((app) => app.id.toLowerCase()))).toEqual([]);
  });

  test('gives every company a slug and a domain', () => {
    const ids = LISTINGS_BY_THEME.flatMap(Object.keys);
    expect(ids.filter((id) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
    expect([...new Set(allEntries().map((entry) => entry.company.id))]).toEqual(ids);
  });

  test('spells domains as flows do', () => {
    const domains = [
      ...domainsOf([...allEntries(), ...KNOWN_TO_BREAK_APPS, ...knownApps()]).filter(Boolean),
      ...sets.flatMap((set) => set.domains),
    ];
    expect(domains.filter((domain) => domainSchema.safeParse(domain).data !== domain)).toEqual([]);
  });

  test('spells app ids as flows do, and has a name for each app in a group', () => {
    const ids = knownApps().map((app) => app.id);
    expect(ids.filter((id) => normaliseAppId(id) !== id)).toEqual([]);
    expect(sets.flatMap((set) => set.appIds).filter((id) => !ids.includes(id))).toEqual([]);
  });

  test('lists no public suffix as a tracker', () => {
    expect(fullList().filter(isPublicSuffix)).toEqual([]);
  });

  test('has no service beneath a tracker, where the list would block it too', () => {
    const beneath = fullList().flatMap(entriesUnder);
    const blocked = beneath.filter((entry) => !entry.category && !breaksApps(entry.domain));
    expect(domainsOf(blocked)).toEqual([]);
  });

  test('never nests a company beneath another beneath itself, which a block cannot express', () => {
    const nested = allEntries().flatMap(({ domain, company }) =>
      entriesUnder(domain)
        .filter((middle) => middle.company !== company)
        .flatMap((middle) => entriesUnder(middle.domain))
        .filter((inner) => inner.company === company),
    );
    expect(domainsOf(nested)).toEqual([]);
  });
});
