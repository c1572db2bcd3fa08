import { expect, test } from 'vitest';
import { openHistory } from '../../src/history/history';
import { listActivity } from '../../src/history/queries/activity';
import { appTotal, companyApps, listApps, trackerHosts } from '../../src/history/queries/apps';
import { listCompanies, overview } from '../../src/history/queries/dashboard';
import {
  companyDestinations,
  hostContacts,
  placeDestinations,
} from '../../src/history/queries/destinations';
import { newTrackers } from '../../src/history/queries/new-trackers';
import { seenApps, seenHosts } from '../../src/history/queries/seen';
import { usageByDay, usageTotals } from '../../src/history/queries/usage';
import { reclassify } from '../../src/history/reclassify';
import { purge } from '../../src/history/retention';
import { wholeScope } from '../../src/history/scope';
import {
  ALL,
  after,
  blocked,
  CHAT,
  classify,
  DAY_SECONDS,
  days,
  GAME,
  historyOf,
  TODAY,
  testHistory,
  times,
  whole,
} from './support';

const TRAFFIC = [
  whole(0),
  blocked(1, { rule: 'top50' }),
  blocked(2, { rule: 'top50' }),
  whole(3, { domain: 'stats.acme.test' }),
  blocked(4, { appId: GAME, domain: 'ads.acme.test' }),
  whole(5, { appId: GAME, domain: 'cdn.zed.test', networkId: 'cellular', bytesIn: 900 }),
  whole(6, { appId: GAME }),
];

test('the Dashboard ranks companies by contacts, with their apps and categories', async () => {
  const history = await historyOf(TRAFFIC);
  expect(await overview(history, ALL)).toEqual({
    contacts: 7,
    blocked: 3,
    bytes: 1200,
    appCount: 2,
    companyCount: 2,
    byCategory: {
      advertising: 1,
      analytics: 3,
      fingerprinting: 0,
      telemetry: 0,
      firstParty: 1,
      unknown: 2,
    },
  });
  expect(await listCompanies(history, ALL)).toMatchObject([
    { companyId: 'acme', contacts: 4, blocked: 3, appCount: 2, byCategory: { analytics: 3 } },
    { companyId: 'zed', contacts: 1, blocked: 0, appCount: 1, byCategory: { analytics: 0 } },
  ]);
  expect(await overview(history, days(TODAY + 1))).toMatchObject({
    contacts: 0,
    blocked: 0,
    bytes: 0,
  });
});

test('a company and a country list their destinations', async () => {
  const history = await historyOf(TRAFFIC);
  expect(await companyApps(history, ALL, 'acme')).toMatchObject([
    { appId: CHAT, contacts: 3 },
    { appId: GAME, contacts: 1 },
  ]);
  expect(await companyDestinations(history, ALL, 'acme')).toMatchObject([
    { destination: 'stats.acme.test', category: 'analytics', contacts: 3, appCount: 1 },
    { destination: 'ads.acme.test' },
  ]);
  expect((await placeDestinations(history, ALL, 'US'))[0]).toMatchObject({
    destination: 'api.example.com',
    category: 'unknown',
    appCount: 2,
  });
});

test('a tracker that was reached in two places counts once for its app', async () => {
  const history = await historyOf(TRAFFIC);
  const chat = {
    appId: CHAT,
    contacts: 4,
    blocked: 2,
    bytes: 200,
    trackerCount: 1,
    lastSeenAt: after(3),
  };
  expect(await listApps(history, ALL)).toMatchObject([chat, { appId: GAME }]);
  expect(await appTotal(history, ALL, CHAT)).toEqual(chat);
  expect(await appTotal(history, ALL, 'constructor')).toBeNull();
  expect([...(await trackerHosts(history, ALL, CHAT))]).toMatchObject([
    [CHAT, [{ host: 'stats.acme.test' }]],
  ]);
  expect(await hostContacts(history, ALL, [CHAT])).toEqual([
    { host: 'api.example.com', category: 'firstParty', contacts: 1, blocked: 0 },
    { host: 'stats.acme.test', category: 'analytics', contacts: 3, blocked: 2 },
  ]);
});

test('usage can be limited to networks, and folded to the series of a chart', async () => {
  const history = await historyOf(TRAFFIC);
  expect(await usageTotals(history, ALL, 'app', ['cellular'])).toEqual([{ id: GAME, bytes: 900 }]);
  expect(await usageByDay(history, ALL, 'app', [GAME])).toEqual([
    { day: TODAY, id: null, bytes: 200 },
    { day: TODAY, id: GAME, bytes: 1000 },
  ]);
  expect(await usageTotals(history, wholeScope(1), 'app')).toEqual([]);
});

test.each([
  [{}, [6, 5, 4, 3, 2, 0]],
  [{ appId: GAME }, [6, 5, 4]],
  [{ verdict: 'blocked' }, [4, 2]],
  [{ verdict: 'allowed', category: 'analytics' }, [3]],
  [{ text: ' ZED ' }, [5]],
  [{ text: 'Puzzle', textAppIds: [GAME] }, [6, 5, 4]],
  [{ text: 'x'.repeat(100_000) }, []],
])('Activity is filtered, newest first: case %#', async (filter, seconds) => {
  const { rows, next } = await listActivity(await historyOf(TRAFFIC), ALL, filter);
  expect(rows.map(({ startedAt }) => startedAt)).toEqual(seconds.map(after));
  expect(next).toBeNull();
});

test('retries fold into a row that keeps its key and names its rule', async () => {
  const { history, log } = await testHistory();
  await log([blocked(0, { rule: 'top50' })]);
  const [{ key }] = (await listActivity(history, ALL)).rows;
  await log([blocked(9, { rule: 'top50' })]);
  expect((await listActivity(history, ALL)).rows).toMatchObject([
    { key, count: 2, startedAt: after(9), blocked: true, rule: 'top50', networkId: 'home' },
  ]);
});

test.each([0, 7, 700])(
  'the pages of Activity hold each of 450 flows %i s apart once',
  async (gap) => {
    const history = await historyOf(
      times(450, (at) => whole(at * gap, { domain: `h${at}.example` })),
    );
    const hosts = [];
    let cursor = null;
    do {
      const { rows, next } = await listActivity(history, ALL, {}, cursor);
      expect(rows.length).toBeLessThanOrEqual(100);
      hosts.push(...rows.map(({ destination }) => destination));
      cursor = next;
    } while (cursor);
    expect(hosts).toEqual(times(450, (at) => `h${449 - at}.example`));
  },
);

test.each(['__proto__', "o'brien", 'say "hi"', '100%', 'a_c', 'a!c', 'back\\slash', '<b>=1+1'])(
  'an app named %s is stored and searched for as plain text',
  async (appId) => {
    const history = await historyOf([
      blocked(0, { appId }),
      whole(1, { appId: 'abc.1000.aaprotoaa' }),
    ]);
    expect((await listActivity(history, ALL, { text: appId })).rows).toMatchObject([{ appId }]);
    expect([...(await trackerHosts(history, ALL)).keys()]).toEqual([appId]);
    expect(await hostContacts(history, ALL, [appId])).toHaveLength(1);
  },
);

test('pickers get what was seen, the busiest first', async () => {
  const history = await historyOf([...TRAFFIC, whole(7, { domain: null })]);
  expect(await seenApps(history)).toEqual([CHAT, GAME]);
  expect(await seenHosts(history, 'ACME')).toEqual(['stats.acme.test', 'ads.acme.test']);
  expect(await seenHosts(history)).toHaveLength(4);
});

test('a tracker company is new only for an app that history knew before the week', async () => {
  const lastMonth = -30 * DAY_SECONDS;
  const history = await historyOf([
    blocked(lastMonth),
    whole(lastMonth, { domain: 'cdn.zed.test' }),
    ...['stats.acme.test', 'ads.acme.test', 'ads.zed.test', 'cdn.other.test'].map((domain) =>
      whole(0, { domain }),
    ),
    blocked(0, { appId: GAME }),
  ]);
  const week = days(TODAY - 6, TODAY);
  expect(await newTrackers(history, week)).toEqual([
    { appId: CHAT, companyId: 'zed', contacts: 1 },
  ]);
  await purge(history, week.fromDay);
  expect(await newTrackers(history, week)).toEqual([]);
});

test('a new classifier is applied to all that is stored, when opening too, and only once', async () => {
  const { history, options, log } = await testHistory();
  await log(times(1200, (at) => whole(at, { domain: `h${at}.acme.test` })));
  const renamed = () => ({ companyId: 'buyer', category: 'telemetry' });
  expect(await reclassify(history, renamed, '2')).toBe(true);
  expect(await reclassify(history, renamed, '2')).toBe(false);
  await log([whole(0)]);
  expect(await listCompanies(history, ALL)).toMatchObject([
    { companyId: 'buyer', byCategory: { telemetry: 1201 } },
  ]);

  const reopened = await openHistory({ ...options, classify, classifierVersion: '3' });
  expect(await listCompanies(reopened, ALL)).toMatchObject([{ companyId: 'acme', contacts: 1200 }]);
});

test('an answer that is parsed in several steps comes whole and in order', async () => {
  const appIds = times(1500, (index) => `com.example.app${1000 + index},\\n${'x'.repeat(150)}`);
  const history = await historyOf(appIds.map((appId) => whole(0, { appId })));
  expect(await seenApps(history)).toEqual(appIds);
});
