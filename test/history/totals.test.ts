import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listApps } from '../../src/history/queries/apps';
import { dailyTotals, listCompanies } from '../../src/history/queries/dashboard';
import { appDestinations } from '../../src/history/queries/destinations';
import { listPlaces } from '../../src/history/queries/places';
import { usageTotals } from '../../src/history/queries/usage';
import { purge } from '../../src/history/retention';
import {
  AT_HOME,
  CHAT,
  classify,
  close,
  DAY_SECONDS,
  days,
  IN_US,
  jsonLines,
  open,
  TODAY,
  testHistory,
} from './support';

const PLACES = new Map([
  [IN_US, 'US'],
  [AT_HOME, 'local'],
  [null, 'unknown'],
]);

const someDay = fc.integer({ min: 0, max: 3 });
const network = fc.constantFrom('home', 'cellular', '"; drop table flows; --');
const flow = fc.record({
  appId: fc.constantFrom(CHAT, '__proto__', "it's \u202eשלום"),
  domain: fc.constantFrom(
    'api.example.com',
    'ads.acme.test',
    'cdn.acme.test',
    'stats.zed.test',
    null,
  ),
  ip: fc.constantFrom(...PLACES.keys()),
  hasAddressAtOpen: fc.boolean(),
  fate: fc.constantFrom('blocked', 'closed', 'closed twice', 'left open'),
  openDay: someDay,
  daysOpen: fc.integer({ min: 0, max: 1 }),
  openedOn: network,
  closedOn: network,
  bytes: fc.constantFrom(0, 1, 5_000_000_000),
});

const closes = ({ fate }) => fate.startsWith('closed');

function linesOf(each, index) {
  const { appId, domain, ip, openDay, fate } = each;
  const opening = open(`id${index}`, openDay * DAY_SECONDS, {
    appId,
    domain,
    ip: each.hasAddressAtOpen ? ip : '::',
    networkId: each.openedOn,
    blocked: fate === 'blocked',
  });
  const closing = close(`id${index}`, (openDay + each.daysOpen) * DAY_SECONDS, {
    appId,
    domain,
    ip,
    networkId: each.closedOn,
    bytesIn: each.bytes,
    bytesOut: 0,
  });
  if (!closes(each)) return [opening];
  return fate === 'closed' ? [opening, closing] : [opening, closing, closing];
}

/** The plain statement: a contact on the day of opening, and bytes on the day of closing. */
function amountsOf(each) {
  const ip = each.hasAddressAtOpen || closes(each) ? each.ip : null;
  const { appId, domain, closedOn } = each;
  const route = {
    appId,
    closedOn,
    destination: domain ?? ip ?? '',
    place: PLACES.get(ip),
    ...classify(appId, domain),
  };
  const day = TODAY + each.openDay;
  const contact = {
    ...route,
    day,
    contacts: 1,
    blocked: Number(each.fate === 'blocked'),
    bytes: 0,
  };
  const traffic = {
    ...route,
    day: day + each.daysOpen,
    contacts: 0,
    blocked: 0,
    bytes: each.bytes,
  };
  return closes(each) && each.bytes > 0 ? [contact, traffic] : [contact];
}

function sumBy(rows, key, fields = ['contacts', 'blocked', 'bytes']) {
  const sums = new Map();
  for (const row of rows) {
    sums.set(
      row[key],
      fields.map((field, at) => row[field] + (sums.get(row[key])?.[at] ?? 0)),
    );
  }
  return sums;
}

async function expectTotals(history, scope, allAmounts) {
  const amounts = allAmounts.filter(({ day }) => day >= scope.fromDay && day <= scope.toDay);
  const expectSums = (rows, key, only = () => true) =>
    expect(sumBy(rows, key)).toEqual(sumBy(amounts.filter(only), key));
  expectSums(await listApps(history, scope), 'appId');
  expectSums(await listPlaces(history, scope), 'place');
  expectSums(await dailyTotals(history, scope), 'day');
  expectSums(await listCompanies(history, scope), 'companyId', ({ companyId }) => companyId);
  expectSums(
    await appDestinations(history, scope, CHAT),
    'destination',
    ({ appId }) => appId === CHAT,
  );

  const traffic = amounts.filter(({ bytes }) => bytes > 0);
  for (const [by, key] of Object.entries({ app: 'appId', network: 'closedOn' })) {
    expect(sumBy(await usageTotals(history, scope, by), 'id', ['bytes'])).toEqual(
      sumBy(traffic, key, ['bytes']),
    );
  }
}

test('every total is the plain sum, however the log is cut, over any range and after a purge', async () => {
  const flows = fc.array(flow, { maxLength: 30, size: 'max' });
  const pieceSize = fc.integer({ min: 150, max: 3000 });
  await fc.assert(
    fc.asyncProperty(flows, pieceSize, someDay, someDay, async (all, size, from, length) => {
      const { history, write, ingest } = await testHistory();
      const log = Buffer.from(jsonLines(all.flatMap(linesOf).sort((a, b) => a.day - b.day)));
      for (let at = 0; at < log.length; at += size) {
        await write(log.subarray(at, at + size));
        await ingest();
      }
      const amounts = all.flatMap(amountsOf);
      const everything = days(TODAY, TODAY + 9);
      await expectTotals(history, everything, amounts);
      await expectTotals(history, days(TODAY + from, TODAY + from + length), amounts);

      await purge(history, TODAY + from);
      await expectTotals(
        history,
        everything,
        amounts.filter(({ day }) => day >= TODAY + from),
      );
    }),
    { numRuns: 60 },
  );
});
