import { AWKWARD_NAMES } from '../test/support/awkward-names';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const SETUP_KEY = 'settings\\setup';
const RULES = { domainBlocks: [{ id: 'b', domain: 'own.example', scope: 'everywhere' }] };
const TROUBLE = /stopped working|could not be loaded|cannot keep up|\[object |undefined|NaN/;

const stored = (page, key) => page.evaluate((name) => localStorage.getItem(name), key);

async function restartWithSetup(page, text) {
  await page.evaluate((entry) => localStorage.setItem(...entry), [SETUP_KEY, text]);
  await page.reload();
}

test('settings that are newer or damaged are kept, and replaced only on request', async ({
  page,
  phone,
  onboard,
}) => {
  await onboard();
  await phone.setUp(RULES);
  const intact = await stored(page, SETUP_KEY);

  await restartWithSetup(page, intact.replace('"version":1', '"version":2'));
  await expect(page.getByText('A newer version of this app saved them')).toBeVisible();

  const damaged = intact.slice(0, -9);
  await restartWithSetup(page, damaged);
  await expect(page.getByText('They are damaged')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Try again' }).click();
  expect(await stored(page, SETUP_KEY)).toBe(damaged);

  await page.getByRole('button', { name: 'Start afresh' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Start afresh' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
  expect(await phone.reaches('own.example')).toBe(true);
  expect(await stored(page, `${SETUP_KEY}.unreadable`)).toBe(damaged);
});

for (const [problem, harm] of [
  ['is damaged', 'drop table usage_days'],
  ['was written by a newer version', 'pragma user_version = 99'],
]) {
  test(`history that ${problem} is reported until erased, and the rules work`, async ({
    page,
    front,
    phone,
    onboard,
    openTab,
  }) => {
    await onboard();
    await phone.setUp(RULES);
    await phone.closeApp();
    await phone.runSql(harm);
    await phone.openApp().catch(() => {});
    await expect(front.getByText(`The stored history ${problem}`).first()).toBeVisible();

    await openTab('Shield');
    await front.getByRole('button', { name: 'Domain Blocks' }).click();
    await front.getByRole('button', { name: 'Add' }).click();
    await page.getByRole('textbox', { name: 'Domain' }).fill('new.example');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(front.getByText('You block 2 domains')).toBeVisible();

    await front.getByRole('button', { name: 'Open Settings' }).click();
    await front.getByRole('button', { name: 'Erase history' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Erase' }).click();
    await expect(front.getByText('History cannot be opened')).toBeHidden();
    for (const domain of ['own.example', 'new.example', 'ad.doubleclick.net']) {
      expect(await phone.reaches(domain)).toBe(false);
    }
    await openTab('Dashboard');
    await expect(front.getByText('Google heard from 1 of your apps')).toBeVisible();
  });
}

test('markup, quotes, formulas, right-to-left text and __proto__ harm no screen', async ({
  page,
}) => {
  const subjects = AWKWARD_NAMES.map((name, at) => ({
    appId: name,
    name,
    host: `${name}.example`,
    ip: `3.80.1.${at + 1}`,
  }));
  await tour(
    page,
    async (stop, place) => {
      await expect(place).not.toContainText(TROUBLE);
      await expect(page.locator('img[src=x]')).toHaveCount(0);
      if (!['Apps', 'Profiles', 'Groups', 'Networks'].includes(stop)) return;
      for (const name of AWKWARD_NAMES) await expect(place).toContainText(name);
    },
    subjects,
  );
});
