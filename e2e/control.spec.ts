import { HOUR } from '../src/model/time';
import { expectAccessible } from './support/access';
import { CHAT, GAME, MB, test, textbox, upgradeScreen } from './support/control';
import { expect } from './support/test';

test.beforeEach(({ onboard }) => onboard());

test('paid rules show as paused after the trial, lead to Upgrade, and resume on purchase', async ({
  page,
  front,
  phone,
  open,
  openTab,
  tap,
}) => {
  await phone.setUp({
    profiles: ['One', 'Two', 'Three'].map((name) => ({ id: name, name })),
    schedules: [
      {
        id: 's',
        days: [2],
        start: '00:00',
        end: '00:00',
        action: 'silenceGroup',
        targetId: 'social',
      },
    ],
    limits: [{ id: 'l', scope: 'network', targetId: 'cellular', capBytes: MB, period: 'day' }],
  });
  await phone.advance(25 * HOUR);
  expect(await phone.reaches('x.com')).toBe(true);
  await openTab('Control');
  await expect(front.getByText('1 paused')).toHaveCount(4);

  for (const list of ['Profiles', 'Groups', 'Schedules']) {
    await open(list);
    await expect(front.getByText('Paused', { exact: true })).toHaveCount(1);
    await tap('Add');
    await expect(upgradeScreen(page)).toBeVisible();
  }
  await tap('Unlock');
  await expect.poll(() => phone.reaches('x.com')).toBe(false);
  await openTab('Control');
  await expect(front.getByText('1 on now')).toBeVisible();
  await expect(front.getByText('paused')).toHaveCount(0);
});

test('a cap refuses what is unclear, takes a decimal comma, and frees traffic when raised', async ({
  page,
  front,
  phone,
  open,
  tap,
  save,
}) => {
  await phone.set({ notificationConsent: 'denied' });
  await phone.reaches('chat.example', { bytesIn: 2 * MB });
  await open('Limits');
  await tap('Set a limit');
  await page.getByRole('radio', { name: 'Device' }).click();
  await expect(front.getByText('Find My', { exact: true })).toBeVisible();
  await textbox(page, 'Cap').fill('1,500');
  await tap('Save');
  await expect(page.getByRole('alert')).toContainText('could mean thousands or decimals');
  await textbox(page, 'Cap').fill('1,5');
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(front.getByText('This cap is already used up')).toBeVisible();
  await save();
  expect(await phone.reaches('chat.example')).toBe(false);

  await expect(front.getByText('Notifications are off')).toBeVisible();
  await tap('Open Settings');
  await expect(front.getByText('Notifications are off')).toBeHidden();

  await tap('This iPhone');
  await page.getByRole('radio', { name: 'GB' }).click();
  await save();
  await expect(front.getByText('2 MB of 1.5 GB per day')).toBeVisible();
  expect(await phone.reaches('chat.example')).toBe(true);
});

test('a lockdown profile is activated by hand, then for hotspots, and deleted', async ({
  page,
  front,
  phone,
  open,
  tap,
  pick,
  save,
  plays,
}) => {
  await phone.setUp({ apps: [{ id: CHAT, name: 'Chat' }] });
  await phone.reaches('chat.example');
  await open('Profiles');
  await tap('Add profile');
  await textbox(page, 'Name').fill('Tethered');
  await page.getByRole('switch', { name: 'Lockdown' }).click();
  await tap('Choose apps');
  await page.getByRole('checkbox', { name: 'Chat', exact: true }).click();
  await tap('Done');
  await save();

  await tap('Activate Tethered');
  await expect(front.getByText('Your choice, until the network changes')).toBeVisible();
  expect([await phone.reaches('chat.example'), await plays()]).toEqual([true, false]);
  await expectAccessible(page);
  await tap('Back to automatic');
  expect(await plays()).toBe(true);

  await open('Networks');
  await pick('All Hotspots', 'Tethered');
  await tap('Wi-Fi, name unknown');
  await page.getByRole('switch', { name: 'Treat as hotspot' }).click();
  expect(await plays()).toBe(false);

  await open('Profiles');
  await tap('Tethered');
  await tap('Delete profile');
  await expect(page.getByRole('dialog')).toContainText('It will no longer turn on for hotspots');
  await tap('Delete$');
  await expect(front.getByText('Default profile is on')).toBeVisible();
  await tap('Undo');
  await expect(front.getByText('While you are on a hotspot')).toBeVisible();
});

test('a group is filled by pasting, from a file and from what was seen, and warns once in use', async ({
  page,
  front,
  phone,
  open,
  tap,
  save,
}) => {
  await phone.reaches('api.example.com');
  await open('Groups');
  await tap('Add group');
  await textbox(page, 'Name').fill('News');
  await tap('Type or paste');
  await textbox(page, 'Domains').fill('One.example, two.example');
  await tap('Add$');

  const choosing = page.waitForEvent('filechooser');
  await tap('Open a file');
  const hosts = '\ufeff# News\r\n0.0.0.0 two.example three.example\r\nhttps://four.example/a\r\n';
  await (await choosing).setFiles({
    name: 'hosts',
    mimeType: 'text/plain',
    buffer: Buffer.from(hosts),
  });
  const preview = page.getByRole('dialog', { name: 'Add Domains' });
  await expect(preview).toContainText(/1 new.*1 duplicate.*1 invalid/);
  await expect(preview).toContainText('Line 3: Enter a domain only');
  await tap('Add$');

  await tap('Choose from seen domains');
  await page.getByRole('checkbox', { name: 'api.example.com' }).click();
  await tap('Done');
  await save();
  await expect(front.getByRole('button', { name: /News.*4 domains.*Not in use/ })).toBeVisible();

  await open('Profiles');
  await tap('Default');
  await page.getByRole('switch', { name: 'Block News' }).click();
  await tap('Save');
  await tap('Block anyway');
  await expect(front.getByText('News blocked')).toBeVisible();
  expect(await phone.reaches('www.three.example')).toBe(false);
  expect(await phone.reaches('four.example')).toBe(true);
});

test('the travel setup holds from network to network, and is turned off in one action', async ({
  page,
  front,
  phone,
  open,
  tap,
  plays,
}) => {
  await phone.join('cellular');
  await phone.reaches('game.example', { appId: GAME, bytesIn: 40 * MB });
  await phone.reaches('chat.example', { bytesIn: MB });
  await open('Travel Setup');
  await expect(page.getByRole('switch', { name: /Silence .*Game/ })).toBeChecked();
  await tap('Continue');
  await textbox(page, 'Cap').fill('50');
  await tap('Continue');
  await tap('Turn on');
  await expect(front.getByText('1 app silenced · 50 MB per day')).toBeVisible();

  expect(await phone.download({ appId: CHAT, domain: 'chat.example', bytesIn: 80 * MB })).toBe(
    9 * MB,
  );
  await phone.join('wifi', 'Hotel');
  expect([await phone.reaches('chat.example'), await plays()]).toEqual([true, false]);
  await phone.join('cellular');
  expect([await phone.reaches('chat.example'), await plays()]).toEqual([false, false]);

  await tap('Turn off the travel setup');
  await expect(front.getByText('Default profile is on')).toBeVisible();
  expect([await phone.reaches('chat.example'), await plays()]).toEqual([true, true]);
  await tap('Networks');
  await tap('Cellular');
  await expect(front.getByRole('button', { name: /Game.*40 MB/ })).toBeVisible();
});

test('Travel says that it blocks nothing until it is set up', async ({ front, openTab, tap }) => {
  await openTab('Control');
  await front.getByRole('radio', { name: 'Travel' }).click();
  await expect(front.getByText('This profile blocks nothing yet')).toBeVisible();
  await tap('Set it up');
  await tap('Continue');
  await expect(front.getByText('Cap your roaming data')).toBeVisible();
  await tap('Continue');
  await tap('Turn on');
  await expect(front.getByText('Travel profile is on')).toBeVisible();
  await expect(front.getByText('This profile blocks nothing yet')).toBeHidden();
});
