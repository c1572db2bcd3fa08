import { expect, test } from 'vitest';
import { listedApps, searchApps, sortApps } from '../../../src/app/monitor/app-list';
import { scopeOf } from '../../../src/app/retention';
import { GAME, startTestApp } from '../../support/test-app';

const APPS = [
  { id: 'com.bank.one', name: 'Wallet', grade: 'A', trackerCount: 9, bytes: 5 },
  { id: 'com.two', name: 'bank', grade: 'F', trackerCount: 3, bytes: 1 },
  { id: 'com.three', name: 'Camera (2)', grade: null, trackerCount: 0, bytes: 7 },
];
const namesOf = (apps) => apps.map(({ name }) => name);

test.each([
  ['trackers', ['Wallet', 'bank', 'Camera (2)']],
  ['grade', ['bank', 'Wallet', 'Camera (2)']],
  ['traffic', ['Camera (2)', 'Wallet', 'bank']],
  ['name', ['bank', 'Camera (2)', 'Wallet']],
])('sorts by %s', (order, names) => {
  expect(namesOf(sortApps(APPS, order))).toEqual(names);
});

test('a search takes text as it is, and puts names before ids', () => {
  expect(namesOf(searchApps(APPS, ' BANK '))).toEqual(['bank', 'Wallet']);
  expect(namesOf(searchApps(APPS, '(2'))).toEqual(['Camera (2)']);
});

test('an app whose Internet is off is listed without traffic, and has no grade', async () => {
  const { app } = await startTestApp({ setup: { apps: [{ id: GAME, internetBlocked: true }] } });
  expect(await listedApps(app, scopeOf(app.state))).toMatchObject([{ id: GAME, grade: null }]);
});
