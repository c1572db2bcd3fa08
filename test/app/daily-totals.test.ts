import { expect, test } from 'vitest';
import { blockedByDay, measuredDays } from '../../src/app/daily-totals';
import { openApp } from '../../src/app/open-app';
import { dailyTotalsRecord } from '../../src/app/records';
import { doChores } from '../../src/app/upkeep';
import { DAY } from '../../src/model/time';
import { START, startTestApp } from '../support/test-app';

async function afterTwoBlocks() {
  const started = await startTestApp();
  for (const domain of ['doubleclick.net', 'applovin.com', 'example.com']) {
    await started.reaches(domain);
  }
  await doChores(started.app);
  return started;
}

test('the trend is there before history is opened', async () => {
  const { phone, ports } = await afterTwoBlocks();
  await phone.setTime(START + DAY);
  expect(blockedByDay((await openApp(ports)).state, 3)).toEqual([0, 2, 0]);
});

test('a day past the retention is hidden at once, and then erased', async () => {
  const { app, phone, ports } = await afterTwoBlocks();
  await phone.setTime(START + 6 * DAY);
  await doChores(app);
  expect(blockedByDay(app.state, 30)).toEqual([2, 0, 0, 0, 0, 0, 0]);

  await phone.setTime(START + 7 * DAY);
  const reopened = await openApp(ports);
  expect(measuredDays(reopened.state)).toEqual([]);
  await doChores(reopened);
  expect(dailyTotalsRecord.load(ports.derived).days).toEqual([]);
});

test('a wipe voids the totals', async () => {
  const { app } = await afterTwoBlocks();
  expect(measuredDays(app.state)).toMatchObject([{ contacts: 3, blocked: 2 }]);
  await app.changeInstall({ wipeCount: 1 });
  expect(measuredDays(app.state)).toEqual([]);
});
