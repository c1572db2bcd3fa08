import { expect, test } from './support/test';

const IN_SINGAPORE = '13.228.1.1';

test('a country too small for a shape can be tapped on the map', async ({
  front,
  onboard,
  openTab,
  phone,
}) => {
  await onboard();
  await phone.reaches('feed.example.net', { ip: IN_SINGAPORE, bytesIn: 5_000 });
  await openTab('Map');
  const map = front.getByRole('img', { name: /World map of 1 country\. Singapore/ });
  await map.locator('iframe').contentFrame().locator('path').first().waitFor();
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: 0.765 * width, y: 0.585 * height } });
  await expect(front.getByText('feed.example.net')).toBeVisible();
});

test('a long list keeps its place, and few rows, below another screen', async ({
  page,
  front,
  onboard,
  openTab,
  phone,
}) => {
  await onboard();
  await phone.connect(
    Array.from({ length: 400 }, (_, number) => ({
      appId: `com.acme.Puzzle${number}`,
      domain: 'acme.com',
    })),
  );
  await openTab('Apps');
  const rows = front.getByRole('button', { name: 'Puzzle' });
  await rows.first().hover();
  await page.mouse.wheel(0, 400);
  await expect(front.getByRole('searchbox')).not.toBeInViewport();
  await rows.nth(6).click();
  await expect(front.getByText('acme.com', { exact: true })).toBeVisible();
  expect(await page.getByRole('switch', { includeHidden: true }).count()).toBeLessThan(80);
  await front.getByRole('button', { name: 'Back' }).click();
  await expect(front.getByRole('searchbox')).toBeVisible();
  await expect(front.getByRole('searchbox')).not.toBeInViewport();
});
