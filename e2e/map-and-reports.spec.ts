import { MEGABYTE } from '../src/model/quantities';
import { DAY } from '../src/model/time';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const download = (domain: string, ip: string | null, megabytes: number) => ({
  appId: 'com.example.chat',
  domain,
  ip,
  bytesIn: megabytes * MEGABYTE,
});

const TRAFFIC = [
  download('br.example.net', '18.228.1.1', 8),
  download('us.example.net', '3.80.1.1', 4),
  download('nas.example.net', '192.168.1.2', 2),
  download('lost.example.net', null, 1),
];

test('tapping a country on the map lists its domains', async ({
  onboard,
  openTab,
  page,
  phone,
  front,
}) => {
  await onboard();
  await phone.connect(TRAFFIC);
  await openTab('Map');
  await expect(front.getByText('Your apps contacted 2 countries today')).toBeVisible();
  await expect(front.getByRole('button', { name: 'Local' })).toContainText('2 MB');
  await expect(front.getByRole('button', { name: 'Unknown country' })).toContainText('1 MB');
  await expectAccessible(page);

  const map = front.getByRole('img', { name: 'Brazil 8 MB, United States 4 MB' });
  const inBrazil = { x: 122, y: 150 };
  // Nothing outside the chart's frame shows when it has drawn.
  await expect(async () => {
    if (await map.isVisible()) await map.click({ position: inBrazil, timeout: 2000 });
    await expect(front.getByText('br.example.net')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect(front.getByText('us.example.net')).toBeHidden();
});

test('the home country follows the phone until another is chosen', async ({
  onboard,
  openTab,
  page,
  phone,
  front,
}) => {
  await phone.set({ region: 'PT' });
  await onboard();
  await openTab('Map');
  await front.getByRole('button', { name: 'Home country Portugal' }).click();
  await page.getByRole('searchbox').fill('japan');
  await page.getByRole('radio', { name: 'Japan' }).click();
  await expect(front.getByRole('button', { name: 'Home country Japan' })).toBeVisible();
});

test('Reports shows the same totals by app, network and country, week by week', async ({
  onboard,
  page,
  phone,
  front,
}) => {
  await onboard();
  await phone.advance(6 * DAY);
  await phone.connect(TRAFFIC);
  await phone.advance(DAY);
  await phone.join('cellular');
  await phone.connect([
    { ...download('us.example.net', '3.80.1.1', 30), appId: 'org.example.game' },
  ]);

  await front.getByRole('button', { name: 'Reports' }).click();
  await expect(front.getByText('Your apps moved 30 MB this week')).toBeVisible();
  await front.getByRole('button', { name: 'Previous week' }).click();
  await expect(front.getByText('Total · 15 MB')).toHaveCount(2);
  await expect(front.getByRole('img', { name: 'Sunday 7 Mar 15 MB' })).toHaveCount(2);

  await front.getByRole('radio', { name: '7 days' }).click();
  await expect(front.getByText('Your apps moved 45 MB in the last 7 days')).toBeVisible();
  await expect(front.getByText('Total · 45 MB')).toHaveCount(2);
  await expect(front).toContainText(/Example Game\s*30 MB\s*Example Chat\s*15 MB/);
  await expect(front).toContainText(/Cellular\s*30 MB/);
  await expect(front.getByRole('img', { name: 'United States 34 MB, Brazil 8 MB' })).toBeVisible();
  await expectAccessible(page);

  await front.getByRole('radio', { name: '90 days' }).click();
  await expect(front.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
});
