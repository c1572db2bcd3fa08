import { DAY } from '../src/model/time';
import { startReceiver } from '../test/support/receiver';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const SETTINGS = { name: 'Settings', exact: true };

test.beforeEach(async ({ front, onboard }) => {
  await onboard();
  await front.getByRole('button', SETTINGS).click();
});

test('feedback outlives a failure and a restart, and arrives by SMTP', async ({
  page,
  front,
  phone,
  request,
}) => {
  const text = 'Could the map show Tórshavn?\nBcc: other@example.net';
  const open = () => front.getByRole('button', { name: 'Send feedback' }).click();
  const send = () => front.getByRole('button', { name: 'Send', exact: true }).click();
  const message = front.getByRole('textbox', { name: 'Message' });
  await open();
  await front.getByRole('textbox', { name: 'Your email' }).fill('reader@');
  await send();
  await expect(front.getByRole('alert')).toHaveText(['Write a message', /Enter an address/]);
  await expectAccessible(page);

  await message.fill(text);
  await front.getByRole('textbox', { name: 'Your email' }).fill('reader@example.org ');
  await phone.set({ isOffline: true });
  await send();
  await expect(front.getByRole('alert')).toContainText('Not sent. Your draft is kept.');

  await phone.set({ isOffline: false });
  await page.reload();
  await front.getByRole('button', SETTINGS).click();
  await open();
  await expect(message).toHaveValue(text);
  await send();
  await open();
  await expect(message).toHaveValue('');
  expect(await (await request.get(await phone.inboxAddress())).json()).toContainEqual({
    subject: 'Privacy Blocker: Problem',
    text: expect.stringContaining(text),
  });
});

test('the mail app takes over the draft', async ({ front, phone }) => {
  await front.getByRole('button', { name: 'Send feedback' }).click();
  await front.getByRole('radio', { name: 'Idea' }).click();
  await front.getByRole('textbox', { name: 'Message' }).fill('A widget, please');
  await front.getByRole('button', { name: 'Use your mail app' }).click();
  await expect(front.getByRole('heading', SETTINGS)).toBeVisible();
  expect((await phone.state()).composedMails).toMatchObject([
    { subject: 'Privacy Blocker: Idea', text: expect.stringContaining('A widget, please') },
  ]);
});

test('a shorter retention says what it deletes, and a longer one is for Pro', async ({
  page,
  front,
  phone,
}) => {
  await phone.reaches('old.example');
  await phone.advance(4 * DAY);
  await front.getByRole('button', { name: 'Keep history 7 days' }).click();
  await front.getByRole('radio', { name: '3 days' }).click();
  const question = page.getByRole('dialog', { name: 'Keep only 3 days?' });
  await expect(question).toContainText('This deletes 1 contact from 1 day before 3 Mar.');
  await question.getByRole('button', { name: 'Cancel' }).click();
  await expect(front.getByRole('radio', { name: '7 days' })).toBeChecked();

  await front.getByRole('radio', { name: '3 days' }).click();
  await question.getByRole('button', { name: 'Delete' }).click();
  await expect(front.getByRole('radio', { name: '3 days' })).toBeChecked();
  await front.getByRole('radio', { name: '90 days' }).click();
  await expect(front.getByText('Pro looks further back')).toBeVisible();
});

test('erasing history keeps the rules, and erasing everything does not', async ({
  page,
  front,
  phone,
  openTab,
}) => {
  async function erase(name: string) {
    await front.getByRole('button', { name }).click();
    await page.getByRole('dialog', { name }).getByRole('button', { name: 'Erase' }).click();
    await openTab('Dashboard');
    await expect(front.getByText('No traffic measured yet')).toBeVisible();
  }
  await phone.setUp({ domainBlocks: [{ id: 'b', domain: 'a.example', scope: 'everywhere' }] });
  await phone.reaches('doubleclick.net');
  await erase('Erase history');
  expect(await phone.reaches('a.example')).toBe(false);
  await expect(front.getByText('No traffic measured yet')).toBeHidden();

  await phone.advance(2 * DAY);
  await front.getByRole('button', SETTINGS).click();
  await erase('Erase everything');
  await page.reload();
  await expect(front.getByRole('button', { name: 'Free', exact: true })).toBeVisible();
  await expect(front.getByText('No traffic measured yet')).toBeVisible();
  // The reload may have cut the wipe short, and the app then finishes it.
  await expect.poll(() => phone.reaches('a.example')).toBe(true);
});

test('licences credit the data and the software', async ({ front }) => {
  await front.getByRole('button', { name: 'Licences' }).click();
  await expect(front.getByText('IP Geolocation by DB-IP')).toBeVisible();
  await front.getByLabel('Search', { exact: true }).fill('ECharts');
  await front.getByRole('button', { name: /^echarts/ }).click();
  await expect(front.getByText('The Apache Software Foundation').first()).toBeVisible();
});

test('a crashed screen offers a way back, and its report names nothing', async ({
  page,
  front,
}) => {
  const receiver = await startReceiver();
  page.on('close', receiver.close);
  await page.route('/settings/*.json', async (route) => {
    const json = await (await route.fetch()).json();
    json.config.sentryDsn = receiver.sentryDsn;
    await route.fulfill({ json });
  });
  await page.reload();
  await front.getByRole('button', SETTINGS).click();

  // Only the retention's choices show the number 30.
  await page.evaluate(() =>
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      value(number: number) {
        if (number === 30) throw new Error('Cannot format ads.zebra.net 203.0.113.9 on Bellevue');
        return String(number);
      },
    }),
  );
  await front.getByRole('button', { name: 'Keep history' }).click();
  await expect(front.getByText('This screen stopped working')).toBeVisible();
  await front.getByRole('button', { name: 'Go back' }).click();
  await expect(front.getByRole('heading', SETTINGS)).toBeVisible();

  await expect.poll(() => receiver.bodies).toEqual([expect.stringContaining('Cannot format …')]);
  expect(receiver.bodies[0]).not.toMatch(/zebra|203\.0\.113|Bellevue|localhost/);
});
