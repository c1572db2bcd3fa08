import { HOUR } from '../src/model/time';
import { expectAccessible } from './support/access';
import { CHAT, MB, test, textbox, upgradeScreen } from './support/control';
import { expect } from './support/test';

test.beforeEach(({ onboard }) => onboard());

test('acceptance check 6: a daily app limit warns, blocks and resets', async ({
  page,
  front,
  phone,
  open,
  tap,
  pick,
  save,
  told,
}) => {
  await phone.setUp({ apps: [{ id: CHAT, name: 'Chat' }] });
  await phone.reaches('chat.example');
  await open('Limits');
  await tap('Add limit');
  await pick('App', /^Chat$/);
  await textbox(page, 'Cap').fill('10');
  await save();

  await phone.reaches('chat.example', { bytesIn: 8 * MB });
  await expect(front.getByText('Warning', { exact: true })).toBeVisible();
  expect(await told()).toEqual(['Chat: data limit warning']);

  await phone.reaches('chat.example', { bytesIn: 2 * MB });
  await expect(front.getByRole('button', { name: /10 MB of 10 MB.*Reached/ })).toBeVisible();
  expect(await phone.reaches('chat.example')).toBe(false);
  expect(await told()).toEqual(['Chat: data limit warning', 'Chat: data limit reached']);
  await expectAccessible(page);

  await phone.setTime('2027-03-02T00:00:00Z');
  await expect(front.getByRole('button', { name: /0 KB of 10 MB.*OK/ })).toBeVisible();
  expect(await phone.reaches('chat.example')).toBe(true);
});

test('acceptance check 7: a Wi-Fi network turns Travel on, and leaving it restores Default', async ({
  page,
  front,
  phone,
  open,
  openTab,
  tap,
  pick,
  save,
  told,
}) => {
  await open('Networks');
  expect((await phone.state()).nameConsent).toBe('undecided');
  await tap('Allow location');
  await expect(front.getByText('You are on Home')).toBeVisible();
  await tap('Add Wi-Fi network');
  await textbox(page, 'Network name').fill('Hotel');
  await save();
  await tap('Hotel');
  await pick('Profile', 'Travel');
  await openTab('Dashboard');

  await phone.join('wifi', 'Hotel');
  await expect(front.getByRole('button', { name: /Travel profile is on.*on Hotel/ })).toBeVisible();
  await phone.join('cellular');
  await expect(front.getByText('Default profile is on')).toBeVisible();
  expect(await told()).toEqual(['Travel profile is on', 'Default profile is on']);
});

test('acceptance check 8: a schedule from 22:00 to 06:00 silences Social at 23:30', async ({
  page,
  front,
  phone,
  open,
  tap,
  pick,
  save,
}) => {
  await open('Schedules');
  await tap('Add schedule');
  await tap('Save');
  await expect(page.getByRole('alert')).toHaveText('Choose a group');
  await pick('Group', 'Social');
  await textbox(page, 'Start').fill('22:00');
  await textbox(page, 'End').fill('06:00');
  await expectAccessible(page);
  await save();
  await expect(page.getByRole('img', { name: 'The week: Every day, 22:00–06:00' })).toBeVisible();
  expect(await phone.reaches('www.instagram.com')).toBe(true);

  await phone.setTime('2027-03-01T23:30:00Z');
  await expect(front.getByText('Social is silenced until 06:00')).toBeVisible();
  expect(await phone.reaches('www.instagram.com')).toBe(false);
  expect(await phone.reaches('chat.example')).toBe(true);

  await page.getByRole('switch', { name: 'Silence Social' }).click();
  await expect(front.getByText('No schedule applies now')).toBeVisible();
  expect(await phone.reaches('www.instagram.com')).toBe(true);
});

test('acceptance check 9: after the trial a network limit opens Upgrade instead', async ({
  page,
  phone,
  open,
  tap,
}) => {
  await phone.advance(25 * HOUR);
  await open('Limits');
  await tap('Add limit');
  await page.getByRole('radio', { name: 'Network' }).click();
  await expect(upgradeScreen(page)).toBeVisible();
  await tap('Back');
  await expect(page.getByRole('radio', { name: 'App' })).toBeChecked();
});
