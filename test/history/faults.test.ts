import { expect, test } from 'vitest';
import { openHistory } from '../../src/history/history';
import { judgeBlocks } from '../../src/history/learned';
import { ingestLog } from '../../src/history/log/ingest';
import { overview } from '../../src/history/queries/dashboard';
import { importReport } from '../../src/history/reports/import';
import { listReports } from '../../src/history/reports/reports';
import { eraseHistory, purge } from '../../src/history/retention';
import { fromStep, withFaults } from '../support/faults';
import {
  ALL,
  after,
  blocked,
  close,
  DAY_SECONDS,
  dump,
  jsonLines,
  open,
  pickedFile,
  record,
  TODAY,
  testHistory,
  times,
  whole,
} from './support';

async function phoneWithLog() {
  const phone = await testHistory();
  await phone.write(jsonLines([whole(-DAY_SECONDS), whole(-500), open('a', -400, { ip: null })]));
  await phone.write(jsonLines([close('a', -300), ...[0, 10, 20].map((at) => blocked(at))]), {
    sequence: 2,
  });
  return phone;
}

async function runApp(options) {
  const history = await openHistory(options);
  await ingestLog(history, { wipeCount: 0, oldestDay: 0 });
  await judgeBlocks(history, after(100));
  await purge(history, TODAY);
  await importReport(history, pickedFile([record('ads.acme.test')]));
}

test('a kill at any step of ingest, judging, purge or import loses and doubles nothing', async () => {
  const undisturbed = await phoneWithLog();
  await runApp(undisturbed.options);
  const expected = await dump(undisturbed.database);

  let step = 0;
  for (let isKilled = true; isKilled; step++) {
    const { options, database } = await phoneWithLog();
    const { ports, run } = withFaults(options);
    ({ isKilled } = await run(fromStep(step, 'kill'), () => runApp(ports)));
    await runApp(options);
    expect(await dump(database), `killed at step ${step}`).toEqual(expected);
  }
  expect(step).toBeGreaterThan(25);
});

test('on a full disk ingest and import fail without naming a host, and resume when there is room', async () => {
  const { history, database, log, ingest } = await testHistory();
  const report = pickedFile(times(3000, (index) => record(`secret${index}.example`)));
  await database.exec('pragma max_page_count = 50');
  const saysOnlyFull = /^(?!.*secret).*disk is full$/;
  await expect(
    log(times(3000, (at) => whole(at, { domain: `secret${at}.example` }))),
  ).rejects.toThrow(saysOnlyFull);
  await expect(importReport(history, report)).rejects.toThrow(saysOnlyFull);
  expect(await listReports(history)).toEqual([]);

  await database.exec('pragma max_page_count = 100000');
  await ingest();
  expect(await overview(history, ALL)).toMatchObject({ contacts: 3000, bytes: 300_000 });
  expect(await importReport(history, report)).toMatchObject({ report: { contacts: 3000 } });
});

test('a read that starts during an import waits for all of it', async () => {
  const { history } = await testHistory();
  let reading: Promise<unknown> | undefined;
  await importReport(history, pickedFile(times(2000, () => record('a.example'))), () => {
    reading ??= listReports(history);
  });
  expect(await reading).toMatchObject([{ contacts: 2000 }]);
});

test.each([
  ['newer', 'pragma user_version = 999'],
  ['damaged', 'drop table usage_days'],
  ['damaged', 'alter table flows drop column rule'],
  ['damaged', 'pragma user_version = 0'],
])('a %s file is reported and kept until it is erased: %s', async (problem, harm) => {
  const { options, database, log } = await testHistory();
  await log([whole(0)]);
  await database.exec(harm);
  const before = await dump(database);
  await expect(openHistory(options)).rejects.toMatchObject({
    name: 'UnreadableHistoryError',
    problem,
  });
  expect(await dump(database)).toEqual(before);

  await eraseHistory(options);
  expect(await overview(await openHistory(options), ALL)).toMatchObject({ contacts: 0 });
});

test('damage that shows only later is reported in the same way', async () => {
  const { history, database } = await testHistory();
  await database.exec(`
    pragma writable_schema = on;
    update sqlite_schema set rootpage = 9999 where name = 'routes';
    pragma writable_schema = reset`);
  await expect(overview(history, ALL)).rejects.toMatchObject({ problem: 'damaged' });
});
