import { test as base, expect, type Locator } from '@playwright/test';
import type { RemoteControl } from '../../dev/browser/remote-control';
import type { TabName } from '../../src/ui/navigation/routes';
import { frontScreen, install, onboard, openTab, phoneOf } from './steps';

interface Fixtures {
  phone: RemoteControl;
  /** The screen in front, with its bar. */
  front: Locator;
  onboard(): Promise<void>;
  openTab(name: TabName): Promise<void>;
}

/** Every test starts on a fresh install, and fails if the page throws. */
export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await install(page);
    await provide(page);
    expect(errors).toEqual([]);
  },
  phone: ({ page }, provide) => provide(phoneOf(page)),
  front: ({ page }, provide) => provide(frontScreen(page)),
  onboard: ({ page }, provide) => provide(() => onboard(page)),
  openTab: ({ page }, provide) => provide((name) => openTab(page, name)),
});

export { expect };
