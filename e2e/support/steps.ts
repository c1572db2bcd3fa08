import type { Page } from '@playwright/test';
import type { RemoteControl } from '../../dev/browser/remote-control';
import { OPTIONS_KEY, PHONE_KEY } from '../../dev/browser/storage-keys';
import type { TabName } from '../../src/ui/navigation/routes';

/** A Monday, at noon. The phone's clock runs on from here. */
export const START = '2027-03-01T12:00:00Z';

/** Opens a fresh install, on a phone that makes no traffic of its own. */
export async function install(page: Page) {
  const seeds = {
    [PHONE_KEY]: { clockShift: Date.parse(START) - Date.now() },
    [OPTIONS_KEY]: { hasSampleTraffic: false },
  };
  await page.addInitScript((entries) => {
    if (window !== window.top) return;
    for (const [key, value] of entries) localStorage[key] ??= JSON.stringify(value);
  }, Object.entries(seeds));
  await page.goto('/');
}

/** The page's `window.phone`, called from the test. */
export const phoneOf = (page: Page) =>
  new Proxy({} as RemoteControl, {
    // Without `then`, awaiting the proxy does not take it for a promise.
    get: (_, step: string) =>
      step === 'then'
        ? undefined
        : async (...input: unknown[]) => {
            await page.waitForFunction(() => window.phone);
            return page.evaluate((call) => Reflect.get(window.phone, call.step)(...call.input), {
              step,
              input,
            });
          },
  });

export async function onboard(page: Page) {
  await page.getByRole('button', { name: 'Turn on filtering' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tablist').waitFor();
}

/** Shows a tab's first screen. */
export async function openTab(page: Page, name: TabName) {
  // A second tap on a tab goes back to its start.
  await page.getByRole('tab', { name }).click();
  await page.getByRole('tab', { name, selected: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).waitFor({ state: 'hidden' });
}

/** The screen in front, with its bar. Covered screens stay in the page. */
export const frontScreen = (page: Page) =>
  page.locator('div:has(> div > div > .stack-header):visible');

export async function openPanel(page: Page) {
  await page.getByRole('button', { name: 'Device panel', expanded: false }).click();
  return page.getByRole('complementary', { name: 'Device panel' });
}

export const closePanel = (page: Page) =>
  page.getByRole('button', { name: 'Device panel', expanded: true }).click();
