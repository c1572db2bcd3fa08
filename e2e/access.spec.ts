import type { Locator, Page } from '@playwright/test';
import { axeFindings } from './support/access';
import { closePanel, openPanel } from './support/steps';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const TAP_TARGET = 44;
const CONTROLS = 'button, a, input, textarea, [role=button], [role=radio], [role=checkbox]';

/** What axe does not ask for: a thumb's room, a role on all that is tappable, and charts in words. */
const faultsIn = (place: Locator) =>
  place.evaluate(
    (root, { controls, least }) => {
      const find = (fault: string, selector: string, isFaulty: (element: Element) => boolean) =>
        [...root.querySelectorAll(selector)]
          .filter((element) => element.closest('#root, [aria-modal]') && isFaulty(element))
          .map((element) => `${fault}: ${element.ariaLabel ?? element.textContent}`);
      return [
        ...find('too small', controls, (control) => {
          const { width, height } = control.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < least;
        }),
        ...find(
          'no role',
          'div[tabindex]:not([role])',
          (element) => getComputedStyle(element).cursor === 'pointer',
        ),
        ...find(
          'chart without figures',
          'iframe',
          (chart) => !/\d/.test(chart.closest('[role=img]')?.ariaLabel),
        ),
      ];
    },
    { controls: CONTROLS, least: TAP_TARGET },
  );

/** Gives a list that takes in whatever starts to move, spinners aside. */
const watchMotion = (page: Page) =>
  page.evaluateHandle(() => {
    const moved: string[] = [];
    for (const event of ['animationstart', 'transitionstart']) {
      addEventListener(event, ({ target }) => {
        const element = target as Element;
        if (!element.closest('[role=progressbar]')) moved.push(element.outerHTML.slice(0, 200));
      });
    }
    return moved;
  });

// The narrowest iPhone, but tall, since axe judges the contrast only of text that is in view.
test.use({ viewport: { width: 375, height: 1300 } });

test('every screen and sheet is accessible, light and dark', async ({ page }) => {
  const moved = await watchMotion(page);
  await tour(page, async (name, place) => {
    expect.soft(await faultsIn(place), name).toEqual([]);
    expect.soft(await axeFindings(place), name).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect.soft(await axeFindings(place, ['color-contrast']), `${name}, dark`).toEqual([]);
    await page.emulateMedia({ colorScheme: 'light' });
  });
  expect(await moved.jsonValue(), 'Nothing moves under Reduce Motion').toEqual([]);
});

test('times follow the phone’s 12- or 24-hour setting', async ({
  front,
  onboard,
  openTab,
  phone,
}) => {
  await onboard();
  const night = { days: [5], start: '22:00', end: '00:30' };
  await phone.setUp({
    schedules: [{ ...night, id: 's', action: 'silenceGroup', targetId: 'social' }],
  });
  for (const [uses24HourClock, times] of [
    [true, '22:00–00:30'],
    [false, '10:00 PM–12:30 AM'],
  ] as const) {
    await phone.set({ uses24HourClock });
    await openTab('Control');
    await front.getByRole('button', { name: 'Schedules' }).click();
    await expect(front.getByText(`Fri, ${times}`)).toBeVisible();
  }
});

test('under large text, profile names grow and are not cut', async ({
  page,
  front,
  onboard,
  openTab,
}) => {
  await onboard();
  await openTab('Control');
  const name = front.getByRole('radio').getByText('Default');
  const usual = await name.boundingBox();
  await (await openPanel(page)).getByLabel('Text size').selectOption('Accessibility');
  await closePanel(page);
  expect((await name.boundingBox()).height).toBeGreaterThan(1.5 * usual.height);
  expect(await name.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});
