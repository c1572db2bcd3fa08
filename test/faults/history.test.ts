import { describe, expect, test } from 'vitest';
import { openReport } from '../../src/app/files/reports';
import { doChores } from '../../src/app/upkeep';
import { LEDGER_FOLDER, listSegments } from '../../src/filter/shared-files';
import { listReports } from '../../src/history/reports/reports';
import { DAY } from '../../src/model/time';
import { FAULTS } from '../support/faults';
import { allThatIsStored, CHAT, START, startTestApp } from '../support/test-app';
import { fileOf, reportText } from '../support/user-files';
import { atEveryStep, expectTraffic } from './support';

/** A phone with one connection on each of these days. The app last ran on the second of them. */
async function usedOn(days: number[]) {
  const world = await startTestApp();
  for (const day of days) {
    await world.phone.setTime(START + day * DAY);
    await world.reaches(`day${day}.example`, { bytesIn: 100 });
    if (day === days[1]) await doChores(world.app);
  }
  return world;
}

describe.each(FAULTS)('a %s at any step', (fault) => {
  test('of catching up and purging loses no day that is kept, and keeps none that is not', () =>
    atEveryStep(fault, {
      arrange: () => usedOn([0, 4, 5, 9]),
      job: doChores,
      async check(app, { ports }) {
        await expectTraffic(app, ['day4.example', 'day5.example', 'day9.example'], 300);
        expect(await allThatIsStored(ports)).not.toContain('day0.example');
        expect(await listSegments(ports.files)).toHaveLength(1);
        expect(await ports.files.list(LEDGER_FOLDER)).toHaveLength(3);
      },
    }));

  test('of an import leaves the whole report or none, and a second try just one', () => {
    const records = Array.from({ length: 600 }, (_, at) => [CHAT, `host${at}.example`, 2]);
    const job = (app) => openReport(app, fileOf('week.ndjson', reportText(records)));
    const contactsIn = async (app) =>
      (await listReports(await app.history())).map(({ contacts }) => contacts);
    return atEveryStep(fault, {
      arrange: () => usedOn([0, 1]),
      job,
      async check(app) {
        expect([[], [1200]]).toContainEqual(await contactsIn(app));
        await job(app);
        expect(await contactsIn(app)).toEqual([1200]);
        expect(app.state.source).toBe(app.state.reportImport.report.id);
        await expectTraffic(app, ['day0.example', 'day1.example'], 200);
      },
    });
  });

  test('of learning of a purchase purges none of the days that it pays for', () =>
    atEveryStep(fault, {
      async arrange() {
        const world = await usedOn([0, 4, 9]);
        world.phone.set({ purchase: 'owned' });
        return world;
      },
      job: doChores,
      check: (app) => expectTraffic(app, ['day0.example', 'day4.example', 'day9.example'], 300),
    }));
});
