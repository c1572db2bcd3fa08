import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { expect, type Locator, type Page, test } from '@playwright/test';
import { frontScreen, openTab, phoneOf } from './steps';
import { fillApp, PLAIN_SUBJECTS } from './tour-data';
import { CANNOT_FILTER, type Stop, tabsFor } from './tour-stops';

/** `name` is a route, "Route: Sheet title" or "Onboarding: …". It must leave the place open. */
type Visit = (name: string, place: Locator) => Promise<unknown>;

const TOUR_TIMEOUT = 15 * 60_000;

// Read as text, since the screens that these files import do not load under Node.
const declaredRoutes = () =>
  readdirSync('src/ui')
    .map((folder) => `src/ui/${folder}/routes.ts`)
    .filter((path) => existsSync(path))
    .flatMap(
      (path) => /Screens<\w+> = \{\s+(\w[^}]*)\}/.exec(readFileSync(path, 'utf8'))?.[1] ?? [],
    )
    .flatMap((entries) => entries.match(/(?<=^|,\s+)\w+/g));

const startingWith = (words: string) => new RegExp(`^${words.replace(/[^\p{L}\d\s]/gu, '\\$&')}`);

/** A long list has only the rows near the display, so the button may need scrolling to. */
async function tap(place: Locator, name: string | RegExp) {
  const button = place
    .getByRole('button', { name: typeof name === 'string' ? startingWith(name) : name })
    .first();
  await expect(async () => {
    if (await button.isVisible()) return;
    await place.evaluate((screen) => {
      for (const list of screen.querySelectorAll('div')) {
        const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
        list.scrollTop = isAtEnd ? 0 : list.scrollTop + list.clientHeight;
      }
    });
    await button.waitFor({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await button.click();
}

async function walk(page: Page, stop: Stop, visit: Visit, from?: Stop) {
  const { name, kind, title, button, next } = stop;
  const isSheet = kind === 'sheet';
  const place = isSheet ? page.getByRole('dialog', { name: title }) : frontScreen(page);
  const bars = page.locator('.stack-header');
  const barsBefore = await bars.count();

  await (button ? tap(frontScreen(page), button) : openTab(page, name));
  if (button && !isSheet) await expect(bars).toHaveCount(barsBefore + 1);
  await expect(place.getByRole('heading', { name: title }).first(), name).toBeVisible();
  await expect(place.locator('[aria-busy=true]')).toHaveCount(0);
  await visit(isSheet ? `${from.name}: ${name}` : name, place);

  for (const each of next) await walk(page, each, visit, stop);
  // The first button is Back, or the one that closes the sheet.
  if (button) await place.getByRole('button').first().click();
  if (button) await expect(isSheet ? place : bars).toHaveCount(isSheet ? 0 : barsBefore);
}

/**
 * From a fresh install: fills the app with data, and stops on every screen and sheet. It takes four
 * subjects or more, and opens the pages of the first, whose host must be a valid one.
 */
export async function tour(page: Page, onVisit: Visit, subjects = PLAIN_SUBJECTS) {
  test.setTimeout(TOUR_TIMEOUT);
  const visited: string[] = [];
  const visit: Visit = (name, place) => {
    visited.push(name);
    return test.step(name, () => onVisit(name, place));
  };

  for (const name of ['Turn on filtering', 'Continue']) {
    const button = page.getByRole('button', { name });
    await button.waitFor();
    await visit(`Onboarding: ${name}`, page.locator('body'));
    await button.click();
  }
  await page.getByRole('tablist').waitFor();
  await fillApp(page, subjects);
  for (const tab of tabsFor(subjects[0])) await walk(page, tab, visit);

  await phoneOf(page).set({ permission: 'unsupported' });
  await walk(page, CANNOT_FILTER, visit);

  const routes = visited.filter((name) => !name.includes(':'));
  expect(routes.sort(), 'Every route needs a stop').toEqual(declaredRoutes().sort());
}
