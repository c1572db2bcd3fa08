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

test('Activity folds retries, filters, explains and allows', async ({ page, phone, screen }) => {
  await tap(screen, /^Activity/);
  await expect(screen.getByText('No connections yet')).toBeVisible();
  const ad = { appId: CHAT, domain: AD };
  await phone.connect([ad, ad, ad, { appId: GAME, domain: VIDEO }]);
  await expect(screen.getByRole('button', { name: AD })).toContainText(/3 times.*Blocked · Top 50/);
  await expectAccessible(page);

  await screen.getByPlaceholder('Search').fill('puzz');
  await expect(screen.getByText(AD)).toBeHidden();
  await screen.getByRole('radio', { name: 'Blocked' }).click();
  await tap(screen, 'Clear search and filters');

  await tap(screen, AD);
  await expect(page.getByText('It is on the tracker list “Top 50”.')).toBeVisible();
  await tap(page, 'Allow for Chatter');
  await expect(page.getByText(`Allowed ${AD} for Chatter`)).toBeVisible();
  expect(await phone.connect([ad, { ...ad, appId: GAME }])).toEqual([true, false]);
});

test('Activity holds still while it is scrolled', async ({ page, phone, screen }) => {
  const hosts = Array.from({ length: 30 }, (_, at) => `host${at}.example.net`);
  await phone.connect(hosts.map((domain) => ({ appId: CHAT, domain })));
  await tap(screen, /^Activity/);
  await screen.getByText('host29.example.net').hover();
  await page.mouse.wheel(0, 400);
  await expect(screen.getByText('Check a domain')).not.toBeInViewport();

  await phone.reaches(VIDEO);
  await expect(screen.getByText('0 of 31 blocked today')).toBeAttached();
  await expect(screen.getByText(VIDEO)).not.toBeAttached();
  await page.mouse.wheel(0, -400);
  await expect(screen.getByText(VIDEO)).toBeInViewport();
});

test('Check a domain answers for another network', async ({ page, phone, screen }) => {
  await phone.setUp({ domainBlocks: [{ id: 'b', domain: 'video.example', scope: 'mobileOnly' }] });
  await tap(screen, /^Activity/);
  await tap(screen, 'Check a domain');
  const field = screen.getByRole('textbox', { name: 'Domain' });
  await field.fill('https://cdn.video.example/a');
  await tap(screen, 'Check');
  await expect(screen.getByText('Enter a domain only')).toBeVisible();

  await field.fill(' CDN.Video.example ');
  await tap(screen, 'Check');
  await expect(screen.getByText('Would be allowed')).toBeVisible();
  await tap(screen, 'Network');
  await page.getByRole('radio', { name: 'Cellular' }).click();
  await expect(screen.getByText('You blocked video.example on mobile networks.')).toBeVisible();
  await tap(screen, 'Remove your block on video.example');
  await expect(screen.getByText('Would be allowed')).toBeVisible();
});

test('a broken app is fixed by trying its blocks in turn', async ({ phone, screen, openTab }) => {
  await phone.setUp({ domainBlocks: [{ id: 'b', domain: VIDEO, scope: 'everywhere' }] });
  const both = [VIDEO, AD].map((domain) => ({ appId: CHAT, domain }));
  await phone.connect(both);
  await openTab('Apps');
  await tap(screen, 'Chatter');

  await tap(screen, 'This app isn’t working');
  await tap(screen, 'Allow for 15 minutes');
  expect(await phone.connect(both)).toEqual([true, false]);
  await tap(screen, 'Still broken: try the next');
  await expect(screen.getByText('Did not help')).toBeVisible();
  await tap(screen, 'It works now');
  await expect(screen.getByText('This app isn’t working')).toBeVisible();
  await phone.advance(16 * MINUTE);
  expect(await phone.connect(both)).toEqual([false, true]);
});

test('repair points to an Internet block', async ({ phone, screen, openTab }) => {
  await phone.setUp({ apps: [{ id: CHAT, name: 'Chatter', internetBlocked: true }] });
  await phone.reaches(VIDEO);
  await openTab('Apps');
  await tap(screen, 'Chatter');
  await tap(screen, 'This app isn’t working');
  await expect(screen.getByText('You turned Internet off for Chatter.')).toBeVisible();
  await tap(screen, 'Turn Internet on');
  await expect(screen.getByText('Nothing here holds Chatter back')).toBeVisible();
  expect(await phone.reaches(VIDEO)).toBe(true);
});

test('a pause shows its end, and ends with the app closed', async ({
  page,
  phone,
  screen,
  openTab,
}) => {
  await openTab('Shield');
  await tap(screen, 'Pause tracker blocking');
  await tap(page, '1 hour');
  await openTab('Dashboard');
  await expect(screen.getByText(/Paused for all apps until 13:0\d/)).toBeVisible();
  await phone.closeApp();
  expect(await phone.reaches(AD)).toBe(true);
  await phone.advance(60 * MINUTE);
  expect(await phone.reaches(AD)).toBe(false);
});

test('one app is paused, and resumed from the Dashboard', async ({
  page,
  phone,
  screen,
  openTab,
}) => {
  const both = [CHAT, GAME].map((appId) => ({ appId, domain: AD }));
  await phone.connect(both);
  await openTab('Apps');
  await tap(screen, 'Chatter');
  await tap(screen, 'Pause tracker blocking');
  await tap(page, '15 minutes');
  expect(await phone.connect(both)).toEqual([true, false]);
  await openTab('Dashboard');
  await tap(screen, 'Resume now');
  expect(await phone.connect(both)).toEqual([false, false]);
});
