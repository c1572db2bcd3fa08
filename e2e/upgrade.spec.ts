import { HOUR } from '../src/model/time';
import { expectAccessible } from './support/access';
import { closePanel, openPanel } from './support/steps';
import { expect, test } from './support/test';

const ALWAYS = { days: [0, 1, 2, 3, 4, 5, 6], start: '00:00', end: '00:00' };
const PAID_SETUP = {
  groups: [{ id: 'g', name: 'News', domains: ['news.example'] }],
  schedules: [{ id: 's', ...ALWAYS, action: 'silenceGroup', targetId: 'g' }],
};
const BUY = { name: 'Unlock Pro for $9.99' };

test('acceptance 9: a network limit 25 h after install opens Upgrade instead', async ({
  front,
  phone,
  onboard,
  openTab,
}) => {
  await onboard();
  await phone.advance(25 * HOUR);
  await openTab('Control');
  await front.getByRole('button', { name: /^Limits/ }).click();
  await front.getByRole('button', { name: 'Add limit' }).click();
  await front.getByRole('radio', { name: 'Network' }).click();
  await expect(front.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
  await expect(front.getByText('Pro caps each network')).toBeVisible();
});

test('paid rules pause with the app closed, and resume on purchase', async ({
  page,
  front,
  phone,
  onboard,
}) => {
  await onboard();
  await phone.setUp(PAID_SETUP);
  await expect.poll(async () => (await phone.state()).scheduled[0]?.body).toContain('News');
  await phone.closeApp();
  await phone.advance(25 * HOUR);
  expect(await phone.reaches('news.example')).toBe(true);
  expect((await phone.state()).notifications).toMatchObject([{ title: 'Your trial has ended' }]);

  await phone.openApp();
  await front.getByRole('button', { name: 'Free', exact: true }).click();
  await expect(front.getByRole('heading', { name: 'Paused now' })).toBeVisible();
  await expect(front.getByText('1 schedule')).toBeVisible();
  await expect(front.getByRole('button', BUY)).toBeEnabled();
  await expectAccessible(page);
  await front.getByRole('button', BUY).click();
  await expect(front.getByText('You have Pro')).toBeVisible();
  expect(await phone.reaches('news.example')).toBe(false);
});

test('a purchase waits for approval, and a refund takes it back', async ({
  page,
  front,
  onboard,
}) => {
  async function setStore(name: string, label: string) {
    await (await openPanel(page)).getByRole('combobox', { name }).selectOption({ label });
    await closePanel(page);
  }
  await onboard();
  await front.getByRole('button', { name: /^Trial/ }).click();
  await setStore('Payment sheet', 'Ask a parent');
  await front.getByRole('button', BUY).click();
  await page.getByRole('dialog', { name: 'Waiting for approval' }).getByRole('button').click();

  await setStore('Pro is', 'Bought');
  await expect(front.getByText('You have Pro')).toBeVisible();
  await setStore('Pro is', 'Refunded');
  await expect(front.getByText('Your trial ends in 24 h')).toBeVisible();
});

test('offline nothing is sold, and online an earlier purchase is restored', async ({
  page,
  front,
  phone,
  onboard,
}) => {
  await onboard();
  await phone.set({ isOffline: true, purchase: 'elsewhere' });
  await front.getByRole('button', { name: /^Trial/ }).click();
  await expect(front.getByText('The App Store cannot be reached')).toBeVisible();

  await phone.set({ isOffline: false });
  await front.getByRole('button', { name: 'Try again' }).click();
  await expect(front.getByRole('button', BUY)).toBeVisible();
  await front.getByRole('button', { name: 'Restore purchase' }).click();
  await expect(front.getByText('You have Pro')).toBeVisible();

  await phone.set({ isOffline: true });
  await page.reload();
  await expect(front.getByRole('button', { name: 'Pro', exact: true })).toBeVisible();
});

test('a phone that cannot filter is told what Pro cannot do there', async ({
  front,
  phone,
  onboard,
}) => {
  await onboard();
  await phone.set({ permission: 'unsupported' });
  await front.getByRole('button', { name: /^Trial/ }).click();
  await expect(front.getByText('Most of Pro cannot work on this iPhone')).toBeVisible();
  await expect(front.getByRole('group', { name: 'Schedules' })).toContainText('Needs the filter');
  await expect(front.getByRole('group', { name: 'Privacy grades' })).not.toContainText('Needs');
});
