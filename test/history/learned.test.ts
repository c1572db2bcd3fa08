import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeBlocks, learnedNeeded } from '../../src/history/learned';
import { listActivity } from '../../src/history/queries/activity';
import { appDestinations } from '../../src/history/queries/destinations';
import { recentBlocks } from '../../src/history/queries/recent-blocks';
import {
  ALL,
  after,
  blocked,
  CHAT,
  close,
  DAY_SECONDS,
  GAME,
  historyOf,
  open,
  testHistory,
  times,
  whole,
} from './support';

const HOST = 'stats.acme.test';
const tries = (seconds, fields) => seconds.map((at) => blocked(at, fields));
const STALL = tries([0, 10, 30]);

async function learnedOf(history) {
  const destinations = await appDestinations(history, ALL, CHAT);
  return destinations.find((destination) => destination.blocked > 0)?.learned ?? null;
}

test.each([
  ['one blocked beacon', tries([0, 600]), 'maybe'],
  ['a burst', tries([0, 0.01, 0.02, 0.03]), 'maybe'],
  ['three spaced tries', STALL, 'needed'],
  ['tries at the very limits', tries([0, 5, 60]), 'needed'],
  ['a third try too soon', tries([0, 5, 9.999]), 'maybe'],
  ['a third try too late', tries([0, 5, 60.001]), 'maybe'],
  ['a host that may not be needed', tries([0, 10, 30], { domain: 'ads.acme.test' }), 'maybe'],
  ["the user's own block", tries([0, 10, 30], { blockReason: 'domain' }), null],
  ['a connection elsewhere', [...STALL, whole(60)], 'harmless'],
  ['a connection elsewhere, too late', [...STALL, whole(61)], 'needed'],
  ['a connection that ended before', [whole(-1), ...STALL], 'needed'],
  ["another app's connection", [...STALL, whole(40, { appId: GAME })], 'needed'],
  ['an earlier harmless block', [blocked(-900), whole(-890), ...STALL], 'harmless'],
  ['a connection to the same host', [...STALL, whole(40, { domain: HOST })], null],
  ['a connection still open', [open('a', -600), ...STALL], null],
  ['a connection that closed later', [open('a', -600), ...STALL, close('a', 900)], null],
  ['a connection whose close was lost', [open('a', -DAY_SECONDS), ...STALL], 'needed'],
])('%s', async (_, lines, expected) => {
  const history = await historyOf(lines);
  expect(await judgeBlocks(history, after(7 * DAY_SECONDS))).toBe(expected !== null);
  expect(await learnedOf(history)).toBe(expected);
});

test('a block is judged once its 60 seconds are up, and a needed host stays needed', async () => {
  const { history, log } = await testHistory();
  await log(STALL);
  expect(await judgeBlocks(history, after(59))).toBe(false);
  expect(await judgeBlocks(history, after(60))).toBe(true);
  await log([blocked(200), whole(201)]);
  expect(await judgeBlocks(history, after(900))).toBe(false);
  expect(await learnedNeeded(history)).toEqual([{ appId: CHAT, domain: HOST }]);
});

test('catching up learns the same as watching live', async () => {
  const step = fc.tuple(
    fc.constantFrom(1, 5, 20, 100),
    fc.constantFrom(blocked, blocked, blocked, blocked, whole),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const [live, closed] = [await testHistory(), await testHistory()];
      let seconds = 0;
      for (const [gap, lineAt] of steps) {
        seconds += gap;
        for (const phone of [live, closed]) await phone.log([lineAt(seconds)]);
        await judgeBlocks(live.history, after(seconds));
      }
      for (const { history } of [live, closed]) await judgeBlocks(history, after(seconds + 60));
      expect(await learnedOf(closed.history)).toBe(await learnedOf(live.history));
    }),
    { numRuns: 50 },
  );
});

test('100,000 retries in two minutes are judged, and listed as one row', async () => {
  const history = await historyOf(times(100_000, (index) => blocked(index * 0.0012)));
  await judgeBlocks(history, after(600));
  expect(await learnedOf(history)).toBe('needed');
  expect((await listActivity(history, ALL)).rows).toMatchObject([{ count: 100_000 }]);
});

test("an app's recent blocks come with their tries, and whether it then went quiet", async () => {
  const ownBlock = { domain: 'cdn.zed.test', blockReason: 'domain', rule: 'mine' };
  const history = await historyOf([
    blocked(-5000),
    blocked(-300, ownBlock),
    whole(-290),
    ...STALL,
    blocked(40, { appId: GAME }),
  ]);
  await judgeBlocks(history, after(600));
  expect(await recentBlocks(history, CHAT, after(-1000))).toMatchObject([
    {
      destination: HOST,
      category: 'analytics',
      tries: 3,
      lastAt: after(30),
      wentQuiet: true,
      learned: 'needed',
    },
    {
      destination: 'cdn.zed.test',
      blockReason: 'domain',
      rule: 'mine',
      tries: 1,
      wentQuiet: false,
    },
  ]);
});
