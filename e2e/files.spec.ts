import { readFile } from 'node:fs/promises';
import { reportText } from '../test/support/user-files';
import { expectAccessible } from './support/access';
import { closePanel, openPanel } from './support/steps';
import { expect, test } from './support/test';

const AD = 'ad.doubleclick.net';
const REPORT = reportText([
  ['com.example.chat', AD, 7],
  ['com.example.chat', 'api.example.com', 5],
]);

const tap = (scope, name) => scope.getByRole('button', { name }).click();

async function choose(page, button, name, text) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

async function openFromShareSheet(page, name, text) {
  await openPanel(page);
  await choose(page, 'Share a file with the app', name, text);
  await closePanel(page);
}

async function sharedBy(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return readFile(await download.path(), 'utf8');
}

test('a phone that cannot filter works from a report', async ({ page, phone, front }) => {
  await phone.set({ permissionAnswer: 'unsupported' });
  await tap(page, 'Turn on filtering');
  await expect(page.getByText('Privacy & Security › App Privacy Report')).toBeVisible();
  await tap(page, 'Continue');
  await tap(front, 'See what works');
  await tap(front, 'Import an App Privacy Report');

  await choose(page, 'Choose a file', 'notes.txt', 'milk, eggs');
  await expect(front.getByText('“notes.txt” is not an App Privacy Report.')).toBeVisible();
  await choose(page, 'Choose a file', 'week.ndjson', `${REPORT}{"type":"networkAct`);
  await expect(front.getByText('12 contacts in 2 records')).toBeVisible();
  await expect(front.getByText('1 damaged line left out')).toBeVisible();
  await expectAccessible(page);
  const resaved = `\ufeff${REPORT.replaceAll('\n', '\r\n\r\n')}`;
  await choose(page, 'Choose a file', 'copy.ndjson', resaved);
  await expect(front.getByText('Already imported')).toBeVisible();

  await tap(front, 'See who your apps talk to');
  await expect(front.getByText('Google heard from 1 of your apps in this report')).toBeVisible();
  await tap(front, /^Activity/);
  await expect(front.getByRole('button', { name: AD })).toContainText('Would be blocked');
});

test('a shared report is marked, kept over a restart, and deleted', async ({
  page,
  front,
  onboard,
  openTab,
}) => {
  await openFromShareSheet(page, 'week.ndjson', REPORT);
  await onboard();
  await expect(front.getByText('Report imported')).toBeVisible();

  await page.reload();
  await openTab('Apps');
  await tap(front, 'Source: Report, not live');
  await page.getByRole('radio', { name: 'Live traffic' }).click();
  await openTab('Dashboard');
  await expect(front.getByText('No traffic measured yet')).toBeVisible();

  await tap(front, 'Source: Live traffic');
  await tap(page, 'Import or delete reports');
  await front.getByRole('radio', { name: '14 Feb – 20 Feb 2027' }).click();
  await tap(front, 'Delete 14 Feb');
  await tap(page, 'Delete report');
  await openTab('Dashboard');
  await expect(front.getByRole('button', { name: 'Source' })).toBeHidden();
  await expect(front.getByText('No traffic measured yet')).toBeVisible();
});

test('a backup is previewed, restored exactly, and undone', async ({
  page,
  phone,
  front,
  onboard,
}) => {
  await onboard();
  await phone.setUp({ allowlist: [AD] });
  await tap(front, 'Settings');
  await tap(front, 'Back Up and Restore');
  const backup = await sharedBy(page, 'Save a backup');
  await phone.setUp({ allowlist: [] });

  await choose(page, 'Restore from a file', 'week.ndjson', REPORT);
  await expect(page.getByText('is an App Privacy Report, not a backup')).toBeVisible();
  await tap(page, 'OK');

  await openFromShareSheet(page, 'backup.json', backup);
  await expect(page.getByRole('dialog')).toContainText('Allowlist1 added');
  expect(await phone.reaches(AD)).toBe(false);
  await openFromShareSheet(page, 'backup.json', backup);
  await expect(page.getByText('Close the open sheet')).toBeVisible();
  await tap(page, 'OK');
  await tap(page, 'Replace');
  expect(await sharedBy(page, 'Save a backup')).toBe(backup);
  expect(await phone.reaches(AD)).toBe(true);

  await tap(front, 'Undo the last restore');
  await tap(page, 'Replace');
  expect(await phone.reaches(AD)).toBe(false);
});

test('Reports exports CSV', async ({ page, phone, front, onboard }) => {
  await onboard();
  await phone.setUp({ apps: [{ id: 'com.example.chat', name: '=Chat' }] });
  await phone.reaches('api.example.com', { bytesIn: 1500 });
  await tap(front, /^Reports/);
  const csv = await sharedBy(page, 'Export daily data by app');
  expect(csv).toBe(`\ufeffDate,App,Bytes\r\n2027-03-01,"'=Chat",1500`);
});
