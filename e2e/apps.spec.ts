import { HOUR, MINUTE } from '../src/model/time';
import { expectAccessible } from './support/access';
import { test as base, expect } from './support/test';

const GAME = 'org.example.game';

const test = base.extend<{ openChatAfter(...domains: string[]): Promise<void> }>({
  openChatAfter: ({ onboard, openTab, phone, front }, provide) =>
    provide(async (...domains) => {
      await onboard();
      for (const domain of domains) await phone.reaches(domain);
      await openTab('Apps');
      await front.getByRole('button', { name: 'Example Chat' }).click();
    }),
});

test('acceptance check 2: a Top 50 advertising domain is blocked, and costs the A', async ({
  openChatAfter,
  page,
  phone,
  front,
}) => {
  await openChatAfter('ad.doubleclick.net');
  await expect(front.getByText('Advertising', { exact: true })).toBeVisible();
  await expect(front.getByText('Blocked', { exact: true })).toBeVisible();
  await expect(front.getByRole('switch', { name: 'Block ad.doubleclick.net' })).toBeChecked();
  await expect(front.getByRole('img', { name: 'Grade' }).first()).toHaveAccessibleName('Grade B');
  await expectAccessible(page);

  await phone.advance(25 * HOUR);
  await expect(front.getByText('Privacy grades are part of Pro')).toBeVisible();
  await expect(front.getByRole('img', { name: 'Grade' })).toHaveCount(0);
});

test('acceptance check 12: blocking a needed domain warns before it is saved', async ({
  openChatAfter,
  page,
  phone,
  front,
}) => {
  const domainSwitch = front.getByRole('switch', { name: 'Block api.example.com' });
  const warning = page.getByRole('dialog', { name: 'Block a needed domain?' });
  await openChatAfter('api.example.com');
  await expect(front.getByText('Needed', { exact: true })).toBeVisible();

  await domainSwitch.click();
  await warning.getByRole('button', { name: 'Cancel' }).click();
  expect(await phone.reaches('api.example.com')).toBe(true);

  await domainSwitch.click();
  await warning.getByRole('button', { name: 'Block anyway' }).click();
  await expect(domainSwitch).toBeChecked();
  expect(await phone.reaches('api.example.com')).toBe(false);
});

test('a domain that may be needed is allowed with one tap', async ({
  openChatAfter,
  phone,
  front,
}) => {
  await openChatAfter('app-measurement.com');
  await phone.advance(2 * MINUTE);
  await expect(front.getByText('May be needed')).toBeVisible();
  await front.getByRole('button', { name: 'Allow app-measurement.com' }).click();
  await expect(front.getByText('Scores 95 of 100')).toBeVisible();
  expect(await phone.reaches('app-measurement.com')).toBe(true);
});

test('the Internet switch silences one app, and overrides its domain switches', async ({
  onboard,
  openTab,
  page,
  phone,
  front,
}) => {
  await onboard();
  await phone.reaches('example.net');
  await openTab('Apps');
  await front.getByRole('switch', { name: 'Internet for Example Chat' }).click();
  await expect(page.getByText('Open connections will finish')).toBeVisible();
  expect(await phone.reaches('example.net')).toBe(false);
  expect(await phone.reaches('example.net', { appId: GAME })).toBe(true);

  await front.getByRole('button', { name: 'Example Chat' }).click();
  await front.getByRole('switch', { name: 'Block example.net' }).click();
  await page.getByRole('button', { name: 'Turn Internet on' }).click();
  await expect(front.getByRole('switch', { name: 'Internet for Example Chat' })).toBeChecked();
  expect(await phone.reaches('example.net')).toBe(true);
});

test('an app is renamed and marked as a browser, and found by its new name', async ({
  openChatAfter,
  openTab,
  page,
  phone,
  front,
}) => {
  await openChatAfter('graph.facebook.com');
  await phone.reaches('example.net', { appId: GAME });
  await front.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Surfer');
  await page.getByRole('switch', { name: 'This app is a browser' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(front.getByRole('switch', { name: 'Block graph.facebook.com' })).toBeChecked();

  await openTab('Apps');
  await expect(front.getByRole('switch')).toHaveCount(2);
  await front.getByRole('searchbox').fill('surf');
  await expect(front.getByRole('switch')).toHaveCount(1);
  await expect(front.getByRole('switch')).toHaveAccessibleName('Internet for Surfer');
});

test('rows hold still as their counts change, until they are sorted again', async ({
  onboard,
  openTab,
  phone,
  front,
}) => {
  const game = front.getByRole('button', { name: 'Example Game' });
  const topOfGame = async () => (await game.boundingBox())?.y ?? Number.NaN;
  await onboard();
  await phone.reaches('criteo.com');
  await phone.reaches('example.net', { appId: GAME });
  await openTab('Apps');
  await expect(game).toContainText('0 trackers');
  const before = await topOfGame();

  await phone.connect(['criteo.com', 'fpjs.io'].map((domain) => ({ appId: GAME, domain })));
  await expect(game).toContainText('2 trackers');
  expect(await topOfGame()).toBe(before);
  await front.getByRole('button', { name: 'Sort again' }).click();
  await expect.poll(topOfGame).toBeLessThan(before);
});

test('a search that changes in every frame breaks nothing', async ({
  onboard,
  openTab,
  phone,
  front,
}) => {
  await onboard();
  const ids = Array.from({ length: 40 }, (_, number) => `org.example.game${number}`);
  await phone.connect(ids.map((appId) => ({ appId, domain: 'example.net' })));
  await openTab('Apps');
  await expect(front.getByRole('switch').first()).toBeVisible();
  const search = front.getByLabel('Search apps', { exact: true });
  await search.evaluate(async (field) => {
    field.focus();
    for (let frame = 1; frame <= 120; frame++) {
      field.select();
      document.execCommand('insertText', false, frame % 3 ? 'game' : '39');
      await new Promise(requestAnimationFrame);
    }
  });
  await expect(front.getByRole('switch')).toHaveCount(1);
});
