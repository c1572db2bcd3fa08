import { expect, test } from 'vitest';
import {
  FILTER_STATE_PATH,
  LEDGER_FOLDER,
  LOG_FOLDER,
  ledgerPath,
} from '../../src/filter/shared-files';
import { judgeBlocks, learnedNeeded } from '../../src/history/learned';
import { overview } from '../../src/history/queries/dashboard';
import { importReport } from '../../src/history/reports/import';
import { MAX_KEPT_FLOWS, purge, wipe } from '../../src/history/retention';
import {
  ALL,
  after,
  blocked,
  close,
  DAY_SECONDS,
  dump,
  open,
  pickedFile,
  record,
  storedFlows,
  TODAY,
  testHistory,
  whole,
} from './support';

const OLD = { appId: 'com.old.app', domain: 'stats.old.test', networkId: 'old-wifi' };

async function usedPhone() {
  const phone = await testHistory();
  await phone.log([whole(-900, OLD), whole(-800), ...[0, 10, 20].map((at) => blocked(at, OLD))]);
  await judgeBlocks(phone.history, after(100));
  await importReport(phone.history, pickedFile([record('old.example')], 'old.ndjson'));
  for (const path of [FILTER_STATE_PATH, ledgerPath(TODAY), ledgerPath(TODAY + 1)]) {
    await phone.files.replace(path, Buffer.from('{}'));
  }
  return phone;
}

test('a purge keeps the oldest day whole, and leaves nothing from before it anywhere', async () => {
  const { history, database, files, log } = await usedPhone();
  await log([whole(DAY_SECONDS)]);
  const before = await dump(database);
  await purge(history, TODAY);
  expect(await dump(database)).toEqual(before);

  await purge(history, TODAY + 1);
  expect(JSON.stringify(await dump(database))).not.toMatch(new RegExp(`old|${TODAY}`));
  expect(await overview(history, ALL)).toMatchObject({ contacts: 1, bytes: 100 });
  expect(await files.list(LOG_FOLDER)).toEqual([]);
  expect(await files.list(LEDGER_FOLDER)).toMatchObject([{ name: `${TODAY + 1}.json` }]);
  expect(
    await database.query('select * from pragma_secure_delete, pragma_freelist_count', []),
  ).toEqual([[1, 0]]);
});

test('a needed host outlives its evidence while the app still uses it', async () => {
  const { history, log } = await usedPhone();
  await log([whole(DAY_SECONDS, OLD)]);
  await purge(history, TODAY + 1);
  expect(await learnedNeeded(history)).toEqual([{ appId: OLD.appId, domain: OLD.domain }]);
});

test('a flow that is open through many purges still meets its close', async () => {
  const { history, log } = await testHistory();
  await log([open('long', -5 * DAY_SECONDS)]);
  await purge(history, 0);
  await log([close('long', 0)]);
  expect(await storedFlows(history)).toMatchObject([{ id: 'long', bytesIn: 70 }]);
});

test('a purge cuts single connections to the newest, and leaves the totals', async () => {
  const { history, database, log } = await testHistory();
  await log([whole(0)]);
  await database.exec(`
    with recursive times(at) as (select 1 union all select at + 1 from times limit ${MAX_KEPT_FLOWS + 1})
    insert into flows (route_id, started_at, day, bytes_in, bytes_out, blocked, counted, unjudged)
    select 1, at, 0, 0, 0, false, true, false from times`);
  await purge(history, 0);
  expect(await database.query('select count(*), min(started_at) from flows', [])).toEqual([
    [MAX_KEPT_FLOWS, 3],
  ]);
  expect(await overview(history, ALL)).toMatchObject({ bytes: 100 });
});

test('a wipe leaves no row and no file, and history goes on afterwards', async () => {
  const { history, database, files, log } = await usedPhone();
  await wipe(history);
  expect(Object.values(await dump(database)).flat()).toEqual([]);
  for (const folder of ['activity', LOG_FOLDER, LEDGER_FOLDER]) {
    expect(await files.list(folder)).toEqual([]);
  }
  await log([whole(0)]);
  expect(await overview(history, ALL)).toMatchObject({ contacts: 1 });
});
