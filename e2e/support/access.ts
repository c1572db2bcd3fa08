import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** All that axe finds serious in a part of the page, by the rules in `runOnly` or by all of them. */
export async function axeFindings(place: Locator, runOnly?: string[]) {
  const page = place.page();
  // Loading axe takes longer than running it, so a page gets it once.
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ content: axe.source });
  return place.evaluate(async (root, runOnly) => {
    // A chart's frame is hidden from assistive technology, and its policy keeps axe out.
    const { violations } = await window.axe.run(
      { include: root, exclude: 'iframe' },
      { runOnly, resultTypes: ['violations'], iframes: false, selectors: false, preload: false },
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  }, runOnly);
}

export async function expectAccessible(page: Page) {
  expect(await axeFindings(page.locator('html'))).toEqual([]);
}
