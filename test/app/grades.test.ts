import { expect, test } from 'vitest';
import { openReport } from '../../src/app/files/reports';
import { gradedApps } from '../../src/app/grades';
import { countWouldBeBlocked } from '../../src/app/monitor/would-block';
import { scopeOf } from '../../src/app/retention';
import { doChores } from '../../src/app/upkeep';
import { HOUR } from '../../src/model/time';
import { addDomainBlock } from '../../src/policy/edits/domains';
import { CHAT, GAME, START, startTestApp } from '../support/test-app';
import { fileOf, reportText } from '../support/user-files';

const WITHOUT_LISTS = { setup: { enabledLists: [] } };

async function graded(app) {
  await doChores(app);
  return gradedApps(app, scopeOf(app.state));
}

test('a grade falls with each new tracker, and not with repeats or the app’s own hosts', async () => {
  const { app, reaches } = await startTestApp(WITHOUT_LISTS);
  await reaches('fpjs.io', { bytesIn: 40 });
  await reaches('fpjs.io');
  await reaches('ads.example.com', { bytesOut: 2 });
  expect(await graded(app)).toMatchObject([{ id: CHAT, grade: 'A', contacts: 3, bytes: 42 }]);
  await reaches('criteo.com');
  expect(await graded(app)).toMatchObject([{ grade: 'B' }]);
});

test('only a rule that always holds lifts a grade', async () => {
  const { app, phone, reaches } = await startTestApp(WITHOUT_LISTS);
  await phone.join({ type: 'cellular', ssid: null });
  await reaches('fpjs.io');
  await reaches('criteo.com');
  await app.edit(addDomainBlock('fpjs.io', 'mobileOnly', START));
  expect(await graded(app)).toMatchObject([{ grade: 'B' }]);
  await app.edit(addDomainBlock('criteo.com', 'everywhere', START));
  expect(await graded(app)).toMatchObject([{ grade: 'A' }]);
});

test('grades end with the trial', async () => {
  const { app, phone, reaches } = await startTestApp();
  await reaches('doubleclick.net');
  expect(await graded(app)).toMatchObject([{ grade: 'B' }]);
  await phone.setTime(START + 25 * HOUR);
  expect(await graded(app)).toMatchObject([{ grade: null, trackerCount: 1 }]);
});

test('a report is graded apart from live traffic, by what would be blocked', async () => {
  const { app, reaches } = await startTestApp();
  await reaches('criteo.com');
  expect(await graded(app)).toMatchObject([{ id: CHAT, grade: 'A' }]);
  const records = [
    [CHAT, 'doubleclick.net', 7],
    [GAME, 'graph.facebook.com', 2],
  ];
  await openReport(app, fileOf('report.ndjson', reportText(records)));
  expect(await graded(app)).toMatchObject([
    { id: CHAT, grade: 'B', contacts: 7, bytes: null },
    { id: GAME, grade: 'A', contacts: 2, bytes: null },
  ]);
  expect(await countWouldBeBlocked(app, scopeOf(app.state))).toBe(7);
  expect(await countWouldBeBlocked(app, scopeOf(app.state), 'meta')).toBe(0);
});

test('on a phone that cannot filter, no rule lifts a grade', async () => {
  const { app } = await startTestApp({ phone: { permissionAnswer: 'unsupported' } });
  const records = ['criteo.com', 'fpjs.io', 'tapad.com'].map((domain) => [CHAT, domain, 1]);
  await openReport(app, fileOf('report.ndjson', reportText(records)));
  expect(await graded(app)).toMatchObject([{ grade: 'C' }]);
});
