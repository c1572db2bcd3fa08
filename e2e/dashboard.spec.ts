import { DAY, HOUR, MINUTE } from '../src/model/time';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const CHAT = 'com.example.chat';
const GAME = 'org.example.game';
const TABS = ['Dashboard', 'Apps', 'Map', 'Shield', 'Control'] as const;

test('acceptance check 1: a fresh install has no traffic and 24 h of trial', async ({
  onboard,
  phone,
  front,
}) => {
  await onboard();
  await expect(front.getByText('No traffic measured yet')).toBeVisible();
  await expect(front.getByRole('button', { name: 'Trial · 24 h' })).toBeVisible();

  await phone.advance(5.5 * HOUR);
  await expect(front.getByRole('button', { name: 'Trial · 19 h' })).toBeVisible();
  await phone.advance(DAY);
  await front.getByRole('button', { name: 'Free', exact: true }).click();
  await expect(front.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
});

test('after a refusal every tab says that filtering is off, and offers to retry', async ({
  onboard,
  openTab,
  phone,
  front,
}) => {
  await phone.set({ permissionAnswer: 'refused' });
  await onboard();
  expect(await phone.reaches('doubleclick.net')).toBe(true);
  await expect(front.getByText('No traffic measured yet')).toBeVisible();
  await expect(front.getByText('Protected')).toBeHidden();
  for (const tab of TABS) {
    await openTab(tab);
    await expect(front.getByText('Filtering off', { exact: true })).toBeVisible();
  }

  await phone.set({ permissionAnswer: 'on' });
  await front.getByRole('button', { name: 'Turn on filtering' }).click();
  await expect(front.getByText('Filtering off', { exact: true })).toBeHidden();
  expect(await phone.reaches('doubleclick.net')).toBe(false);
});

test('a phone that cannot filter says so on every tab, and is offered a report', async ({
  onboard,
  openTab,
  phone,
  front,
}) => {
  await phone.set({ permissionAnswer: 'unsupported' });
  await onboard();
  await expect(front.getByRole('button', { name: 'Import a report' })).toBeVisible();
  await expect(front.getByText('Protected')).toBeHidden();
  for (const tab of TABS) {
    await openTab(tab);
    await expect(front.getByText('This phone cannot filter.', { exact: true })).toBeVisible();
  }
});

test('a filter that has stopped is not called protected', async ({ onboard, phone, front }) => {
  await onboard();
  await expect(front.getByText('Protected')).toBeVisible();
  await phone.set({ isFilterStopped: true });
  await phone.advance(MINUTE);
  await expect(front.getByText('Protected')).toBeHidden();
  await front.getByRole('button', { name: 'Restart the filter' }).click();
  await expect(front.getByText('Protected')).toBeVisible();
});

test('a new user blocks a domain and a company, and finds it all kept after a reload', async ({
  onboard,
  openTab,
  page,
  phone,
  front,
}) => {
  const traffic = [
    { appId: CHAT, domain: 'cdn.example.net' },
    { appId: CHAT, domain: 'www.facebook.com' },
    { appId: GAME, domain: 'graph.facebook.com' },
  ];
  const domainSwitch = front.getByRole('switch', { name: 'Block cdn.example.net' });
  async function openChat() {
    await openTab('Apps');
    await front.getByRole('button', { name: 'Example Chat' }).click();
  }

  await onboard();
  expect(await phone.connect(traffic)).toEqual([true, true, true]);
  await expect(front.getByText('Meta heard from 2 of your apps today')).toBeVisible();
  await expectAccessible(page);

  await front.getByRole('button', { name: 'Meta' }).click();
  await front.getByRole('button', { name: 'Block all' }).click();
  await page.getByRole('button', { name: 'Spare needed domains' }).click();
  await expect(front.getByText('Meta is blocked')).toBeVisible();
  await openChat();
  await domainSwitch.click();
  await expect(domainSwitch).toBeChecked();
  expect(await phone.connect(traffic)).toEqual([false, false, true]);

  await page.reload();
  await expect(front.getByRole('group', { name: 'Blocked today, 2' })).toBeVisible();
  expect(await phone.connect(traffic)).toEqual([false, false, true]);
  await openChat();
  await expect(domainSwitch).toBeChecked();

  await openTab('Dashboard');
  await front.getByRole('button', { name: 'Meta' }).click();
  await front.getByRole('button', { name: 'Unblock' }).click();
  expect(await phone.connect(traffic)).toEqual([false, true, true]);
});

test('a company block says when the allowlist overrides it', async ({
  onboard,
  page,
  phone,
  front,
}) => {
  await onboard();
  await phone.setUp({ allowlist: ['ms.applovin.com'] });
  await phone.reaches('ms.applovin.com');
  await front.getByRole('button', { name: 'AppLovin' }).click();
  await front.getByRole('button', { name: 'Block all' }).click();
  await expect(front.getByText('Your allowlist covers ms.applovin.com')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(front.getByRole('button', { name: 'Block all' })).toBeVisible();
});

test('an app that begins to contact a tracker company is new this week', async ({
  onboard,
  phone,
  front,
}) => {
  await onboard();
  await phone.reaches('doubleclick.net');
  await expect(front.getByText('Google heard from')).toBeVisible();
  await expect(front.getByText('New this week')).toBeHidden();

  await phone.advance(3 * DAY);
  await phone.reaches('doubleclick.net');
  await phone.reaches('ms.applovin.com');
  await expect(front.getByText('New this week')).toBeVisible();
  await front.getByRole('button', { name: /Began contacting AppLovin$/ }).click();
  await expect(front.getByRole('switch', { name: 'Block ms.applovin.com' })).toBeChecked();
});
