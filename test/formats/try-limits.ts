// Tries each large input at and past its limit, in a process of its own with a capped heap.
import { spawnSync } from 'node:child_process';
import { restoreSetup } from '../../src/app/files/backup';
import { shareCsv } from '../../src/app/files/csv';
import { gradedApps } from '../../src/app/grades';
import { appDetailOf } from '../../src/app/monitor/app-detail';
import { protectionReport } from '../../src/app/shield/reports';
import { doChores } from '../../src/app/upkeep';
import { segmentPath } from '../../src/filter/shared-files';
import {
  importReport,
  MAX_REPORT_BYTES,
  MAX_REPORT_ROUTES,
} from '../../src/history/reports/import';
import { wholeScope } from '../../src/history/scope';
import { indexList, MAX_LIST_BYTES } from '../../src/lists/parse';
import { InputError } from '../../src/model/errors';
import { MEGABYTE } from '../../src/model/quantities';
import { MAX_DOMAINS } from '../../src/model/setup';
import { changesOnRestore, MAX_BACKUP_BYTES, readBackup } from '../../src/policy/backup';
import {
  MAX_LIST_BYTES as MAX_GROUP_BYTES,
  readGroupEntries,
} from '../../src/policy/group-entries';
import { jsonLines, record, TODAY, times, whole } from '../history/support';
import { CHAT, startTestApp } from '../support/test-app';
import { fileOf } from '../support/user-files';

const HEAP_MEGABYTES = 256;
const LINE_BYTES = 250;

/** A report that is made as it is read, with one record a line. */
const reportOf = (size, hosts) => ({
  name: 'report.ndjson',
  size,
  async read(offset, length) {
    const first = Math.floor(offset / LINE_BYTES);
    const lines = times(Math.ceil(length / LINE_BYTES) + 1, (at) =>
      JSON.stringify(record(`h${(first + at) % hosts}.doubleclick.net`)).padEnd(LINE_BYTES - 1),
    );
    const rest = Buffer.from(jsonLines(lines)).subarray(offset % LINE_BYTES);
    return rest.subarray(0, Math.min(length, size - offset));
  },
});

async function showAll(app, scope) {
  await gradedApps(app, scope);
  await appDetailOf(app, scope, CHAT);
  await protectionReport(app, scope);
  await shareCsv(app, scope, 'domain');
}

const report = (size, hosts) => async (app) => {
  const imported = await importReport(await app.history(), reportOf(size, hosts));
  await showAll(app, wholeScope(imported.report.id));
};

const backup = (makeText) => async (app) => {
  const setup = await readBackup(fileOf('backup.json', makeText()));
  changesOnRestore(app.state.setup, setup);
  await restoreSetup(app, setup);
};
const filledWith = (start, item, end) => () =>
  start + item.repeat((MAX_BACKUP_BYTES - start.length - end.length) / item.length) + end;
function fullGroups(domainOf) {
  const domains = times(MAX_DOMAINS, domainOf);
  const count = Math.floor(MAX_BACKUP_BYTES / (JSON.stringify(domains).length + 50));
  const groups = times(count, (at) => ({ id: `${at}`, name: `${at}`, domains }));
  return JSON.stringify({ version: 1, groups }).padEnd(MAX_BACKUP_BYTES);
}

function shortDomains(size) {
  const bytes = Buffer.alloc(size, '\n');
  for (let at = 0; at < size; at += 10) bytes.write(`${(at / 10).toString(36)}.com`, at);
  return bytes;
}

const CASES = {
  'nothing but the app': doChores,
  'report at both limits': report(MAX_REPORT_BYTES, MAX_REPORT_ROUTES),
  'report at the limit, every destination new': report(MAX_REPORT_BYTES, Infinity),
  'report past the limit': report(MAX_REPORT_BYTES + 1, 1),
  'backup at the limit, full groups': backup(() => fullGroups((at) => `h${at}.example.net`)),
  'backup at the limit, bad domains': backup(() => fullGroups(() => 0)),
  'backup at the limit, empty records': backup(filledWith('{"version":1,"apps":[', '{},', '{}]}')),
  'backup at the limit, nested': backup(filledWith('', '[', '')),
  'backup past the limit': backup(() => ' '.repeat(MAX_BACKUP_BYTES + 1)),
  'list at the limit': () => indexList('hagezi', shortDomains(MAX_LIST_BYTES)),
  'list at the limit, one line': () => indexList('hagezi', Buffer.alloc(MAX_LIST_BYTES, 'a.')),
  'list past the limit': () => indexList('hagezi', Buffer.alloc(MAX_LIST_BYTES + 1)),
  'group file at the limit': () =>
    readGroupEntries(times(MAX_DOMAINS, (at) => `h${at}.example #`.padEnd(99)).join('\n'), []),
  'group file at the limit, one word': () => readGroupEntries('1:'.repeat(MAX_GROUP_BYTES / 2), []),
  'group file at the limit, blank lines': () => readGroupEntries('\n'.repeat(MAX_GROUP_BYTES), []),
  'group file past the limit': () => readGroupEntries(' '.repeat(MAX_GROUP_BYTES + 1), []),
  async 'log at the limit'(app) {
    for (let sequence = 0; sequence < 100; sequence++) {
      const lines = times(MEGABYTE / LINE_BYTES, (at) =>
        JSON.stringify(whole(sequence, { domain: `h${at}.example` })).padEnd(LINE_BYTES - 1),
      );
      const path = segmentPath({ sequence, day: TODAY, wipeCount: 0 });
      await app.ports.files.replace(path, Buffer.from(jsonLines(lines)));
    }
    await doChores(app);
    await showAll(app, wholeScope());
  },
  async 'log at the limit, one line'(app) {
    const path = segmentPath({ sequence: 1, day: TODAY, wipeCount: 0 });
    await app.ports.files.replace(path, Buffer.alloc(100 * MEGABYTE, '{'));
    await doChores(app);
  },
};

async function tryCase(name) {
  const { app } = await startTestApp();
  const before = process.cpuUsage();
  let outcome = 'taken';
  try {
    await CASES[name](app);
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    outcome = `refused: ${error.message}`;
  }
  const { user, system } = process.cpuUsage(before);
  const megabytes = Math.round(process.resourceUsage().maxRSS / 1000);
  console.log(`${name}: ${((user + system) / 1e6).toFixed(1)} s, ${megabytes} MB, ${outcome}`);
}

function tryAll(part = '') {
  const command = [`--max-old-space-size=${HEAP_MEGABYTES}`, ...process.execArgv, __filename];
  for (const name of Object.keys(CASES).filter((each) => each.includes(part))) {
    const { status } = spawnSync(process.execPath, [...command, '--case', name], {
      stdio: ['ignore', 'inherit', 'ignore'],
    });
    if (status === 0) continue;
    console.log(`${name}: CRASHED`);
    process.exitCode = 1;
  }
}

const [first, name] = process.argv.slice(2);
if (first === '--case') tryCase(name);
else tryAll(first);
