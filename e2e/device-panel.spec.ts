import { expectAccessible } from './support/access';
import { closePanel, openPanel } from './support/steps';
import { test as base, expect } from './support/test';

const CHATTERBOX = 'example.chatterbox.ChatterboxClub';

const test = base.extend({
  panel: async ({ page }, provide) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await provide(page.getByRole('complementary', { name: 'Device panel' }));
  },
  press: ({ panel }, provide) =>
    provide((name) => panel.getByRole('button', { name, exact: true }).click()),
});

async function replay(page, lines) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Replay a file' }).click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await chooser).setFiles({ name: 'attempts.jsonl', mimeType: 'text/plain', buffer });
}

test('a connection is decided by the app’s rules', async ({ panel, press, onboard }) => {
  await onboard();
  await press('Connect');
  await expect(panel.getByText('Allowed.')).toBeVisible();
  await panel.getByLabel('Host').fill('doubleclick.net');
  await press('Connect');
  await expect(panel.getByText('Blocked.')).toBeVisible();
});

test('the network decides a mobile-only block', async ({ panel, press, onboard, phone }) => {
  await onboard();
  await phone.setUp({
    domainBlocks: [{ id: 'b', domain: 'chatterbox.example', scope: 'mobileOnly' }],
  });
  for (const [network, outcome] of [
    ['Cellular', 'Blocked.'],
    ['Wi-Fi', 'Allowed.'],
    ['Hotspot', 'Blocked.'],
  ]) {
    await press(network);
    await press('Connect');
    await expect(panel.getByText(outcome)).toBeVisible();
  }
  await press('Offline');
  await expect(panel.getByRole('button', { name: 'Connect' })).toBeDisabled();
});

test('with the app closed, a download stops at its cap until the next day', async ({
  page,
  panel,
  press,
  onboard,
  phone,
}) => {
  await onboard();
  await phone.setUp({
    limits: [{ id: 'l', scope: 'app', targetId: CHATTERBOX, capBytes: 5e6, period: 'day' }],
  });
  await press('Close the app');
  await expect(page.getByText('The app is closed')).toBeVisible();
  await panel.getByLabel('Megabytes').fill('50');
  await press('Long download');
  await expect(panel.getByText('Stopped after 5 MB.')).toBeVisible();
  await expect(panel.getByRole('region', { name: 'Notifications' })).toContainText('Chatterbox');
  await press('+1 day');
  await press('Connect');
  await expect(panel.getByText('Allowed.')).toBeVisible();
});

test('the panel answers the permission prompt', async ({ page, panel, onboard }) => {
  await panel.getByLabel('Filter prompt').selectOption('Refuse');
  await onboard();
  await expect(page.getByRole('note').getByText('Filtering off')).toBeVisible();
  await panel.getByLabel('Filter prompt').selectOption('Grant');
  await page.getByRole('button', { name: 'Turn on filtering' }).click();
  await expect(page.getByText('Filtering off')).toHaveCount(0);
});

test('sample traffic reaches the screens', async ({ panel, front, onboard, openTab }) => {
  await panel.getByRole('switch', { name: 'Sample traffic' }).click();
  await onboard();
  await openTab('Apps');
  await expect(front.getByText('Loop Reel')).toBeVisible();
});

test('a file is replayed as of now, and its bad lines are named', async ({
  page,
  panel,
  front,
  onboard,
  openTab,
}) => {
  const line = (domain) =>
    JSON.stringify({ appId: 'com.acme.RoadTrip', domain, startedAt: '2020-05-02T08:10:00Z' });
  await onboard();
  await replay(page, ['a shopping list']);
  await expect(panel.getByText('attempts.jsonl holds no connection attempts.')).toBeVisible();
  await replay(page, [line('doubleclick.net'), '{', ...Array(2_000).fill(line('acme.com'))]);
  await expect(
    panel.getByText('Played 2,001 connections, 1 blocked. Skipped 1 line. Line 2:'),
  ).toBeVisible();
  await openTab('Apps');
  await expect(front.getByText('Road Trip', { exact: true })).toBeVisible();
});

test('the phone survives a reload, until it is erased', async ({ page, panel, press, onboard }) => {
  await onboard();
  await panel.getByLabel('Time zone').selectOption('Asia/Tokyo');
  await panel.getByLabel('Move to').fill('2027-03-05T23:30');
  await press('Set');
  await press('Cellular');
  await page.reload();
  await expect(panel.getByText('Fri 5 Mar 2027, 23:3')).toBeVisible();
  await expect(panel.getByRole('button', { pressed: true })).toHaveText('Cellular');
  await expect(page.getByRole('tablist')).toBeVisible();

  page.once('dialog', (dialog) => dialog.accept());
  await press('Erase the phone');
  await onboard();
  await expect(panel.getByRole('button', { pressed: true })).toHaveText('Wi-Fi');
});

test('a second tab says so, and takes over when the first closes', async ({
  page,
  context,
  onboard,
  phone,
}) => {
  await onboard();
  await phone.reaches('acme.com', { appId: 'com.acme.RoadTrip' });
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('tab', { name: 'Apps' }).click();
  await expect(second.getByRole('button', { name: 'Road Trip' })).toBeVisible();
});

test('in a narrow window the panel opens from a handle below the app', async ({
  page,
  onboard,
}) => {
  await onboard();
  const app = await page.getByRole('main').boundingBox();
  const handle = await page.getByRole('button', { name: 'Device panel' }).boundingBox();
  expect(handle.y).toBeGreaterThanOrEqual(app.y + app.height);
  const panel = await openPanel(page);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  await closePanel(page);
  await expect(panel.getByText('Simulated iPhone')).toBeHidden();
});
