import { SAFARI_ID } from '../src/catalog/apps';
import { HOUR, SECOND } from '../src/model/time';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const CHROME = 'com.google.chrome.ios';

const contacts = (appId, domain, count) => new Array(count).fill({ appId, domain });
const tap = (within, name) => within.getByRole('button', { name }).click();

async function saveDomain(page, domain) {
  await page.getByRole('textbox', { name: 'Domain' }).fill(domain);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test.beforeEach(async ({ onboard, openTab }) => {
  await onboard();
  await openTab('Shield');
});

test('a browser without tracker contacts shows a dash and no percentage', async ({
  phone,
  front,
}) => {
  await phone.connect(contacts(SAFARI_ID, 'news.example', 3));
  await tap(front, 'Browser Report');
  await expect(front.getByText('Not measured yet')).toBeVisible();
  await expect(front).toContainText('Top 50—');
  await expect(front).not.toContainText('%');
});

test('7 of a browser’s 10 tracker contacts in EasyPrivacy show as 70%', async ({
  page,
  phone,
  front,
}) => {
  await page.getByRole('switch', { name: 'EasyPrivacy' }).click();
  await expect(front.getByText(/\b10 domains/)).toBeVisible();
  await phone.connect([
    ...contacts(SAFARI_ID, 'metrics.example.org', 7),
    ...contacts(SAFARI_ID, 'applovin.com', 3),
    ...contacts(SAFARI_ID, 'news.example', 30),
    ...contacts(CHROME, 'applovin.com', 2),
  ]);
  await tap(front, 'Browser Report');
  await expect(front.getByText('Safari made 10 tracker contacts')).toBeVisible();
  await expect(front).toContainText('EasyPrivacyOn · 7 of 10 contacts70%');
  await expect(front).toContainText('HageziNot downloaded');
  await expect(front).toContainText('Safari40 contacts · small sample25');
  await expectAccessible(page);

  await front.getByRole('radio', { name: 'Chrome' }).click();
  await expect(front).toContainText('EasyPrivacyOn · 0 of 2 contacts0%');
});

test('a mobile-only block holds on cellular and not on Wi-Fi', async ({ page, phone, front }) => {
  await tap(front, 'Domain Blocks');
  await tap(front, 'Block a domain');
  await page.getByRole('radio', { name: 'Mobile only' }).click();
  await saveDomain(page, 'video.example');
  await expect(front.getByText('You block 1 domain')).toBeVisible();
  expect(await phone.reaches('video.example')).toBe(true);
  await phone.join('cellular');
  expect(await phone.reaches('video.example')).toBe(false);
});

test('refreshing offline shows an error and keeps the date and count', async ({
  page,
  phone,
  front,
  openTab,
}) => {
  await page.getByRole('switch', { name: 'Hagezi' }).click();
  const cached = front.getByText(/\b12 domains · 1 Mar 2027, 12:0/);
  await expect(cached).toBeVisible();
  await phone.advance(3 * HOUR);
  await phone.set({ isOffline: true });
  await tap(front, 'Refresh lists');
  await expect(front.getByRole('alert')).toContainText('could not be reached');
  await expect(cached).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await openTab('Shield');
  await expect(cached).toBeVisible();
  expect(await phone.reaches('ads.example.net')).toBe(false);

  await phone.set({ isOffline: false });
  await tap(front, 'Refresh lists');
  await expect(front.getByText(/\b12 domains · 1 Mar 2027, 15:0/)).toBeVisible();
  await expect(front.getByRole('alert')).toBeHidden();
});

test('an address and a duplicate are refused as domain blocks', async ({ page, phone, front }) => {
  await phone.setUp({ domainBlocks: [{ id: 'b', domain: 'x.com', scope: 'everywhere' }] });
  await tap(front, 'Domain Blocks');
  await tap(front, 'Add');
  await saveDomain(page, 'https://x.com/a');
  await expect(page.getByRole('alert')).toHaveText('Enter a domain only');
  await saveDomain(page, ' X.com. ');
  await expect(page.getByRole('alert')).toHaveText('x.com is already blocked');
});

test('a block is swiped away, and comes back with Undo', async ({ page, phone, front }) => {
  await phone.setUp({ domainBlocks: [{ id: 'b', domain: 'ads.example', scope: 'everywhere' }] });
  await tap(front, 'Domain Blocks');
  const row = front.getByText('ads.example');
  await row.hover({ position: { x: 240, y: 10 } });
  await page.mouse.down();
  await page.mouse.move(40, (await row.boundingBox()).y + 10, { steps: 10 });
  await page.mouse.up();
  await front.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(front.getByText('No domain blocks')).toBeVisible();
  await tap(page, 'Undo');
  expect(await phone.reaches('ads.example')).toBe(false);
});

test('blocking a needed domain asks first', async ({ page, phone, front }) => {
  await phone.reaches('api.example.com');
  await tap(front, 'Domain Blocks');
  await tap(front, 'Add');
  await saveDomain(page, 'example.com');
  const warning = page.getByRole('dialog', { name: 'Block a needed domain?' });
  await expect(warning).toContainText('Chat may stop working');
  await tap(warning, 'Cancel');
  expect(await phone.reaches('api.example.com')).toBe(true);
  await tap(page, 'Save');
  await tap(warning, 'Block anyway');
  await expect(front.getByText('You block 1 domain')).toBeVisible();
  expect(await phone.reaches('api.example.com')).toBe(false);
});

test('the allowlist beats the lists, and a block says so', async ({
  page,
  phone,
  front,
  openTab,
}) => {
  await tap(front, 'Allowlist');
  await tap(front, 'Allow a domain');
  await saveDomain(page, 'doubleclick.net');
  await expect(front.getByText('1 domain is always allowed')).toBeVisible();

  await openTab('Shield');
  await tap(front, 'Domain Blocks');
  await tap(front, 'Add');
  await saveDomain(page, 'ad.doubleclick.net');
  await tap(page.getByRole('dialog', { name: 'The allowlist overrides' }), 'Save anyway');
  await expect(front.getByText('Overridden by the allowlist')).toBeVisible();
  expect(await phone.reaches('ad.doubleclick.net')).toBe(true);
});

test('after the trial a paid list is paused, and its switch leads to Upgrade', async ({
  page,
  phone,
  front,
}) => {
  await phone.advance(25 * HOUR);
  await expect(front.getByText('Paused', { exact: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Full list' })).not.toBeChecked();
  await page.getByRole('switch', { name: 'Hagezi' }).click();
  await expect(front.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
});

test('the protection report names what got past the lists, and blocks it', async ({
  page,
  phone,
  front,
}) => {
  await page.getByRole('switch', { name: 'Full list' }).click();
  await phone.connect([
    ...contacts('org.example.game', 'applovin.com', 3),
    ...contacts('com.example.chat', 'gum.criteo.com', 1),
  ]);
  await tap(front, 'Protection Report');
  await expect(front.getByText('Your lists catch 75% of tracker contacts')).toBeVisible();
  await expect(front.getByText('turning it on would catch 1 more')).toBeVisible();
  await tap(front, 'Block gum.criteo.com');
  await expect(front.getByText('Blocked', { exact: true })).toBeVisible();
  expect(await phone.reaches('gum.criteo.com')).toBe(false);
});

test('the Safari screen leads to the setting, and notices the change', async ({ front }) => {
  await tap(front, 'Safari Blocker');
  await expect(front.getByText('The blocker is off')).toBeVisible();
  await tap(front, 'Open Settings');
  await expect(front.getByText('The blocker is on')).toBeVisible();
  await expect(front.getByText(/Safari stops [1-9][\d,]+ domains/)).toBeVisible();
});

test('a learned needed domain is shown, and can be sent back to the lists', async ({
  page,
  phone,
  front,
}) => {
  await page.getByRole('switch', { name: 'Hagezi' }).click();
  await expect(front.getByText(/\b12 domains/)).toBeVisible();
  for (const wait of [6, 6, 70]) {
    expect(await phone.reaches('beacon.example.net')).toBe(false);
    await phone.advance(wait * SECOND);
  }
  expect(await phone.reaches('beacon.example.net')).toBe(true);
  await tap(front, 'Needed Domains');
  await tap(front, 'beacon.example.net is not needed');
  await expect(front.getByText('None so far')).toBeVisible();
  expect(await phone.reaches('beacon.example.net')).toBe(false);
});
