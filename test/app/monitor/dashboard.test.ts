import { expect, test } from 'vitest';
import { openReport } from '../../../src/app/files/reports';
import { newsOf } from '../../../src/app/monitor/news';
import { protectionOf } from '../../../src/app/monitor/protection';
import { rangesOf, shortestRangeWithTraffic } from '../../../src/app/monitor/ranges';
import { doChores } from '../../../src/app/upkeep';
import { DAY } from '../../../src/model/time';
import { setListEnabled } from '../../../src/policy/edits/domains';
import { CHAT, GAME, START, startTestApp } from '../../support/test-app';
import { fileOf, reportText } from '../../support/user-files';

test('a filter that has not taken the latest rules does not protect', async () => {
  const { app, phone } = await startTestApp();
  expect(protectionOf(app.state)).toBe('protected');
  phone.set({ isFilterStopped: true });
  await app.edit(setListEnabled('full', false));
  await doChores(app);
  expect(protectionOf(app.state)).toBe('checking');
  while (app.state.health.kind === 'checking') await doChores(app);
  expect(protectionOf(app.state)).toBe('off');
});

test('a running filter does not protect while paused, or with only a paused list', async () => {
  const { app, phone } = await startTestApp({ setup: { enabledLists: ['full'] } });
  const pauses = [{ appId: null, from: START, until: START + DAY }];
  await app.changeInstall({ overrides: { ...app.state.install.overrides, pauses } });
  expect(protectionOf(app.state)).toBe('paused');
  await phone.setTime(START + 2 * DAY);
  await doChores(app);
  expect(protectionOf(app.state)).toBe('noLists');
});

test.each([
  [90, [1, 7, 90]],
  [7, [1, 7]],
  [3, [1, 3]],
  [1, [1]],
])('a retention of %i days offers the ranges %j', async (retentionDays, ranges) => {
  const { app } = await startTestApp({ setup: { settings: { retentionDays } } });
  expect(rangesOf(app.state, [1, 7])).toEqual(ranges);
});

test('screens open on the shortest range that has traffic', async () => {
  const { app, phone, reaches } = await startTestApp();
  await reaches('example.com');
  await doChores(app);
  expect(shortestRangeWithTraffic(app.state, [1, 7])).toBe(1);
  await phone.setTime(START + DAY);
  await doChores(app);
  expect(shortestRangeWithTraffic(app.state, [1, 7])).toBe(7);
});

test('news needs an earlier day of the same app, which a week of history holds', async () => {
  const { app, phone, reaches } = await startTestApp();
  for (let day = 0; day < 9; day += 1) {
    await phone.setTime(START + day * DAY);
    await reaches('doubleclick.net');
    await doChores(app);
    expect(await newsOf(app)).toEqual([]);
  }
  await reaches('applovin.com');
  await reaches('app-measurement.com');
  await reaches('criteo.com', { appId: GAME });
  await doChores(app);
  expect(await newsOf(app)).toEqual([{ appId: CHAT, companyIds: ['applovin'] }]);
});

test('a report’s news is what the report before it lacks', async () => {
  const { app } = await startTestApp();
  const known = [CHAT, 'doubleclick.net', 1];
  await openReport(app, fileOf('a.ndjson', reportText([known], 20)));
  expect(await newsOf(app)).toEqual([]);
  await openReport(app, fileOf('b.ndjson', reportText([known, [CHAT, 'criteo.com', 1]], 27)));
  expect(await newsOf(app)).toEqual([{ appId: CHAT, companyIds: ['criteo'] }]);
});
