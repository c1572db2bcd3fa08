import { describe, expect, test } from 'vitest';
import { limitDraftOf, limitDraftSchema } from '../../src/policy/drafts/limit';
import { newWifiSchema } from '../../src/policy/drafts/network';
import { profileDraftOf, profileDraftSchema } from '../../src/policy/drafts/profile';
import { scheduleDraftOf, scheduleDraftSchema } from '../../src/policy/drafts/schedule';
import { undoing } from '../../src/policy/edits/edit';
import { removeGroup, saveGroup } from '../../src/policy/edits/groups';
import { addWifiNetwork, forgetNetwork } from '../../src/policy/edits/networks';
import { removeProfile } from '../../src/policy/edits/profiles';
import { saveSchedule } from '../../src/policy/edits/schedules';
import { domainsWorthAWarning, groupOf } from '../../src/policy/groups';
import { initialSetup, parseSetup } from '../../src/policy/parse-setup';
import { profileOf } from '../../src/policy/profiles';

const NIGHT = { days: [1], start: '22:00', end: '06:00', enabled: true };
const DAILY = { capBytes: 1000, period: 'day' };
const setup = parseSetup({
  version: 1,
  groups: [
    ...initialSetup().groups,
    { id: 'the-news', name: 'News', domains: ['news.example'] },
    { id: 'shops', name: 'Shops', domains: ['shop.example', 'www.facebook.com'] },
  ],
  profiles: [
    {
      id: 'at-work',
      name: 'Work',
      blockedGroupIds: ['the-news', 'video'],
      appPolicy: { 'a.b.c': 'deny', 'a.b.d': 'allow' },
    },
  ],
  networks: [{ id: 'the-office', label: 'Office', type: 'wifi', profileId: 'at-work' }],
  hotspotProfileId: 'at-work',
  schedules: [
    { ...NIGHT, id: 's1', action: 'profile', targetId: 'at-work' },
    { ...NIGHT, id: 's2', action: 'silenceGroup', targetId: 'the-news' },
  ],
  limits: [
    { ...DAILY, id: 'l1', scope: 'device', profileId: 'at-work' },
    { ...DAILY, id: 'l2', scope: 'network', targetId: 'the-office' },
  ],
});

describe('deleting', () => {
  test.each([
    ['at-work', removeProfile, ['s2', 'l2']],
    ['the-news', removeGroup, ['s1', 'l1', 'l2']],
    ['the-office', forgetNetwork, ['s1', 's2', 'l1']],
  ])('%s leaves no mention of it, spares the rest, and can be undone', (id, remove, kept) => {
    const after = remove(id)(setup);
    expect(JSON.stringify(after)).not.toContain(id);
    expect([...after.schedules, ...after.limits].map((record) => record.id)).toEqual(kept);
    expect(undoing(setup, after)(after)).toEqual(setup);
  });

  test('a built-in profile is refused', () => {
    expect(() => removeProfile('travel')(setup)).toThrow('Travel is built in');
  });
});

describe('the warning before a block', () => {
  const warnedOf = (edit) => domainsWorthAWarning(setup, edit(setup));
  const silence = (targetId) =>
    saveSchedule({ ...NIGHT, id: 's3', action: 'silenceGroup', targetId });
  const addTo = (id) => {
    const group = groupOf(setup, id);
    return saveGroup({ ...group, domains: [...group.domains, 'added.example'] });
  };

  test('covers what an own group begins to block', () => {
    expect(warnedOf(silence('shops'))).toEqual(['shop.example']);
    expect(warnedOf(addTo('the-news'))).toEqual(['added.example']);
    expect(warnedOf(addTo('video'))).toEqual(['added.example']);
  });

  test('is not for ready-made domains, unused groups, or a second use', () => {
    expect([silence('social'), addTo('shops'), silence('the-news')].flatMap(warnedOf)).toEqual([]);
  });
});

describe('forms', () => {
  const problemsOf = (schema, draft) =>
    (schema.safeParse(draft).error?.issues ?? []).map(({ path, message }) => `${path}: ${message}`);

  test('save an untouched record as it was', () => {
    const work = profileOf(setup, 'at-work');
    expect(profileDraftSchema(setup, work.id).parse(profileDraftOf(work))).toEqual(work);
    expect(limitDraftSchema(setup).parse(limitDraftOf(setup.limits[1]))).toEqual(setup.limits[1]);
  });

  test('name all that is missing at once', () => {
    expect(problemsOf(limitDraftSchema(setup), limitDraftOf())).toEqual([
      'amount: Enter a cap, such as 500 or 1.5',
      'targetId: Choose an app',
    ]);
    expect(problemsOf(scheduleDraftSchema, { ...scheduleDraftOf(), days: [] })).toEqual([
      'days: Choose at least one day',
      'targetId: Choose a group',
    ]);
  });

  test('refuse a second record that could not be told from the first', () => {
    expect(
      problemsOf(profileDraftSchema(setup, 'new'), { ...profileDraftOf(), name: ' work ' }),
    ).toEqual(['name: The name “work” is already in use']);
    expect(
      problemsOf(limitDraftSchema(setup), { ...limitDraftOf(setup.limits[1]), id: 'new' }),
    ).toEqual(['period: Office already has a limit per day']);
    expect(problemsOf(newWifiSchema(addWifiNetwork('Hotel')(setup)), { name: 'Hotel' })).toEqual([
      'name: This network is already on the list',
    ]);
  });

  test('an app that is allowed under lockdown is no longer denied', () => {
    const draft = {
      ...profileDraftOf(profileOf(setup, 'at-work')),
      lockdown: true,
      allowedAppIds: ['a.b.c'],
    };
    expect(profileDraftSchema(setup, draft.id).parse(draft).appPolicy).toEqual({
      'a.b.c': 'allow',
    });
  });
});
