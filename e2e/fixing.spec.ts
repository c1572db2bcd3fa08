import { MINUTE } from '../src/model/time';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const CHAT = 'com.example.chat';
const GAME = 'org.example.game';
const AD = 'ad.doubleclick.net';
const VIDEO = 'cdn.video.example';

const tap = (scope, name) => scope.getByRole('button', { name }).click();

test.beforeEach(async ({ onboard, phone }) => {
  await onboard();
  await phone.setUp({
    apps: [
      { id: CHAT, name: 'Chatter' },
      { id: GAME, name: 'Puzzles' },
    ],
  });
});

test('Activity folds retries, filters, explains and allows', async ({ page, phone, front }) => {
  await tap(front, /^Activity/);
  await expect(front.getByText('No connections yet')).toBeVisible();
  const ad = { appId: CHAT, domain: AD };
  await phone.connect([ad, ad, ad, { appId: GAME, domain: VIDEO }]);
  await expect(front.getByRole('button', { name: AD })).toContainText(/3 times.*Blocked · Top 50/);
  await expectAccessible(page);

  await front.getByPlaceholder('Search').fill('puzz');
  await expect(front.getByText(AD)).toBeHidden();
  await front.getByRole('radio', { name: 'Blocked' }).click();
  await tap(front, 'Clear search and filters');

  await tap(front, AD);
  await expect(page.getByText('It is on the tracker list “Top 50”.')).toBeVisible();
  await tap(page, 'Allow for Chatter');
  await expect(page.getByRole('status')).toContainText(`Allowed ${AD} for Chatter`);
  expect(await phone.connect([ad, { ...ad, appId: GAME }])).toEqual([true, false]);
});

test('Activity warns before it blocks a needed domain', async ({ page, phone, front }) => {
  await phone.reaches('api.example.com');
  await tap(front, /^Activity/);
  await tap(front, 'api.example.com');
  await tap(page, 'Block for all apps');
  await expect(page.getByText('Chatter may stop working')).toBeVisible();
  await tap(page, 'Block anyway');
  await tap(front, 'api.example.com');
  await expect(page.getByText('Would be blocked now')).toBeVisible();
  expect(await phone.reaches('api.example.com', { appId: GAME })).toBe(false);
});

test('Activity holds still while it is scrolled', async ({ page, phone, front }) => {
  const hosts = Array.from({ length: 30 }, (_, at) => `host${at}.example.net`);
  await phone.connect(hosts.map((domain) => ({ appId: CHAT, domain })));
  await tap(front, /^Activity/);
  await front.getByText('host29.example.net').hover();
  await page.mouse.wheel(0, 400);
  await expect(front.getByPlaceholder('Search')).not.toBeInViewport();

  await phone.reaches(VIDEO);
  await expect(front.getByText('0 of 31 blocked today')).toBeAttached();
  await expect(front.getByText(VIDEO)).not.toBeAttached();
  await page.mouse.wheel(0, -400);
  await expect(front.getByText(VIDEO)).toBeInViewport();
});

test('Check a domain answers for another network', async ({ page, phone, front }) => {
  await phone.setUp({ domainBlocks: [{ id: 'b', domain: 'video.example', scope: 'mobileOnly' }] });
  await tap(front, /^Activity/);
  await tap(front, 'Check a domain');
  const field = front.getByRole('textbox', { name: 'Domain' });
  await field.fill('https://cdn.video.example/a');
  await tap(front, /^Check$/);
  await expect(front.getByText('Enter a domain only')).toBeVisible();

  await field.fill(' CDN.Video.example ');
  await field.press('Enter');
  await expect(front.getByText('Would be allowed')).toBeVisible();
  await tap(front, 'Network');
  await page.getByRole('radio', { name: 'Cellular' }).click();
  await expect(front.getByText('You blocked video.example on mobile networks.')).toBeVisible();
  await tap(front, 'Remove your block on video.example');
  await expect(front.getByText('Would be allowed')).toBeVisible();
});

test('a broken app is fixed by trying its blocks in turn', async ({ phone, front, openTab }) => {
  await phone.setUp({ domainBlocks: [{ id: 'b', domain: VIDEO, scope: 'everywhere' }] });
  const both = [VIDEO, AD].map((domain) => ({ appId: CHAT, domain }));
  await phone.connect(both);
  await openTab('Apps');
  await tap(front, 'Chatter');

  await tap(front, 'This app isn’t working');
  await tap(front, 'Allow for 15 minutes');
  expect(await phone.connect(both)).toEqual([true, false]);
  await tap(front, 'Still broken: try the next');
  await expect(front.getByText('Did not help')).toBeVisible();
  await tap(front, 'It works now');
  await expect(front.getByText('This app isn’t working')).toBeVisible();
  await phone.advance(16 * MINUTE);
  expect(await phone.connect(both)).toEqual([false, true]);
});

test('repair points to an Internet block', async ({ phone, front, openTab }) => {
  await phone.setUp({ apps: [{ id: CHAT, name: 'Chatter', internetBlocked: true }] });
  await phone.reaches(VIDEO);
  await openTab('Apps');
  await tap(front, 'Chatter');
  await tap(front, 'This app isn’t working');
  await expect(front.getByText('You turned Internet off for Chatter.')).toBeVisible();
  await tap(front, 'Turn Internet on');
  await expect(front.getByText('Nothing here holds Chatter back')).toBeVisible();
  expect(await phone.reaches(VIDEO)).toBe(true);
});

test('a pause shows its end, and ends with the app closed', async ({
  page,
  phone,
  front,
  openTab,
}) => {
  await openTab('Shield');
  await tap(front, 'Pause tracker blocking');
  await tap(page, '1 hour');
  await openTab('Dashboard');
  await expect(front.getByText(/Paused for all apps until 13:0\d/)).toBeVisible();
  await phone.closeApp();
  expect(await phone.reaches(AD)).toBe(true);
  await phone.advance(60 * MINUTE);
  expect(await phone.reaches(AD)).toBe(false);
});

test('one app is paused, and resumed from the Dashboard', async ({
  page,
  phone,
  front,
  openTab,
}) => {
  const both = [CHAT, GAME].map((appId) => ({ appId, domain: AD }));
  await phone.connect(both);
  await openTab('Apps');
  await tap(front, 'Chatter');
  await tap(front, 'Pause tracker blocking');
  await tap(page, '15 minutes');
  expect(await phone.connect(both)).toEqual([true, false]);
  await openTab('Dashboard');
  await tap(front, 'Resume now');
  expect(await phone.connect(both)).toEqual([false, false]);
});
