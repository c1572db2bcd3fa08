import { expect, test } from 'vitest';
import { loadPast } from '../../dev/traffic/past';
import { sampleVisits } from '../../dev/traffic/sample';
import { ADDRESS_PREFIXES, SAMPLE_APPS } from '../../dev/traffic/sample-apps';
import { catchUp } from '../../src/app/catch-up';
import { gradedApps } from '../../src/app/grades';
import { dailyTotals } from '../../src/history/queries/dashboard';
import { routeTotals } from '../../src/history/queries/route-totals';
import { usageByDay } from '../../src/history/queries/usage';
import { wholeScope } from '../../src/history/scope';
import { DAY } from '../../src/model/time';
import { START, startTestApp, storedFlows } from '../support/test-app';

async function afterDays(days, singly = undefined) {
  const { app, phone } = await startTestApp();
  const stage = { phone, app: async () => app, settle: () => catchUp(app) };
  await loadPast(stage, { days, flowsPerDay: 900, singly });
  return app;
}

test('the same seed gives the same visits, and another gives others', () => {
  const firstOf = (visits) => Array.from({ length: 50 }, () => visits.next().value);
  expect(firstOf(sampleVisits(1))).toEqual(firstOf(sampleVisits(1)));
  expect(firstOf(sampleVisits(1))).not.toEqual(firstOf(sampleVisits(2)));
});

test('past days reach history whole, on two networks, in the countries meant', async () => {
  const flows = await storedFlows(await afterDays(3));
  const distinct = (field) => new Set(flows.map((flow) => flow[field] ?? 'local'));
  expect(flows).toHaveLength(2_700);
  expect(flows.every(({ startedAt }) => startedAt > START - 3 * DAY && startedAt <= START)).toBe(
    true,
  );
  expect(distinct('networkId').size).toBe(2);
  expect(distinct('countryCode')).toEqual(new Set(Object.keys(ADDRESS_PREFIXES)));
});

test('days that are played in short leave the same totals as when played in full', async () => {
  async function totalsOf(app) {
    const history = await app.history();
    const routes = await routeTotals(history, wholeScope());
    return {
      routes: new Set(routes.map(({ lastSeenAt: _, ...route }) => route)),
      days: await dailyTotals(history, wholeScope()),
      networks: await usageByDay(history, wholeScope(), 'network'),
    };
  }
  const inShort = await afterDays(3, 100);
  expect((await storedFlows(inShort)).length).toBeLessThan(1_500);
  expect(await totalsOf(inShort)).toEqual(await totalsOf(await afterDays(3)));
});

test('the sample apps have readable names and earn every grade', async () => {
  const apps = await gradedApps(await afterDays(3), wholeScope());
  expect(apps).toHaveLength(SAMPLE_APPS.length);
  expect(apps.filter(({ name }) => /example|\./i.test(name))).toEqual([]);
  expect(new Set(apps.map(({ grade }) => grade))).toEqual(new Set('ABCDF'));
});
