import { openNodeDatabase } from '../../dev/node/database';
import { bundledOnDisk } from '../../dev/node/ports';
import { memoryFiles } from '../../dev/phone/memory-storage';
import { segmentPath } from '../../src/filter/shared-files';
import { openHistory } from '../../src/history/history';
import { ingestLog } from '../../src/history/log/ingest';
import { allFlows } from '../../src/history/queries/flows';
import { LIVE, wholeScope } from '../../src/history/scope';
import { encodeText } from '../../src/model/text';
import { DAY, SECOND } from '../../src/model/time';

export const NOON = Date.parse('2027-03-01T12:00:00Z');
export const TODAY = Math.floor(NOON / DAY);
export const DAY_SECONDS = DAY / SECOND;
export const CHAT = 'com.example.chat';
export const GAME = 'org.example.game';
export const IN_US = '8.8.8.8';
export const AT_HOME = '192.168.1.20';
export const ALL = wholeScope();

export const days = (fromDay, toDay = fromDay) => ({ source: LIVE, fromDay, toDay });
export const after = (seconds) => NOON + seconds * SECOND;

const CATEGORY_BY_LABEL = new Map([
  ['ads', 'advertising'],
  ['stats', 'analytics'],
]);

/** `ads.acme.test` is the advertising of the company `acme`. */
export function classify(appId, host) {
  if (appId === CHAT && host?.endsWith('.example.com')) {
    return { companyId: null, category: 'firstParty' };
  }
  const [, label, companyId = null] = /^(\w+)\.(\w+)\.test$/.exec(host ?? '') ?? [];
  return { companyId, category: CATEGORY_BY_LABEL.get(label) ?? 'unknown' };
}

const timeOf = (seconds) => new Date(after(seconds)).toISOString();
const lineAt = (seconds) => ({
  appId: CHAT,
  domain: 'api.example.com',
  ip: IN_US,
  networkId: 'home',
  day: Math.floor(after(seconds) / DAY),
});

export const whole = (seconds, fields = {}) => ({
  ...lineAt(seconds),
  startedAt: timeOf(seconds),
  bytesIn: 100,
  ...fields,
});
export const open = (id, seconds, fields = {}) => ({
  event: 'open',
  id,
  ...lineAt(seconds),
  startedAt: timeOf(seconds),
  ...fields,
});
export const close = (id, seconds, fields = {}) => ({
  event: 'close',
  id,
  ...lineAt(seconds),
  endedAt: timeOf(seconds),
  bytesIn: 70,
  bytesOut: 30,
  ...fields,
});
export const blocked = (seconds, fields = {}) =>
  whole(seconds, {
    domain: 'stats.acme.test',
    ip: null,
    blocked: true,
    blockReason: 'tracker',
    ...fields,
  });

export const record = (domain, fields = {}) => ({
  type: 'networkActivity',
  bundleID: CHAT,
  domain,
  hits: 1,
  context: '',
  initiatedType: 'AppInitiated',
  firstTimeStamp: '2027-02-23T08:00:00.000+01:00',
  timeStamp: '2027-02-28T09:30:00Z',
  ...fields,
});

export const times = (length, make) => Array.from({ length }, (_, index) => make(index));

export const jsonLines = (lines) =>
  lines.map((line) => `${typeof line === 'string' ? line : JSON.stringify(line)}\n`).join('');

export function pickedFile(content, name = 'report.ndjson') {
  const bytes = Array.isArray(content) ? encodeText(jsonLines(content)) : Buffer.from(content);
  return { name, size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
}

const countries = bundledOnDisk.read('countries');

export async function testHistory(overrides = {}) {
  const options = {
    database: await openNodeDatabase(),
    files: memoryFiles(),
    clock: { now: () => NOON, utcOffset: () => 0 },
    bundled: { read: () => countries },
    classify,
    classifierVersion: '1',
    canBeNeeded: (_, host) => !host.startsWith('ads.'),
    ...overrides,
  };
  const history = await openHistory(options);
  const write = (text, segment = {}) =>
    options.files.append(
      segmentPath({ sequence: 1, day: TODAY, wipeCount: 0, ...segment }),
      Buffer.from(text),
    );
  const ingest = (fields = {}) => ingestLog(history, { wipeCount: 0, oldestDay: 0, ...fields });
  const log = (lines) => write(jsonLines(lines)).then(() => ingest());
  return { ...options, options, history, write, ingest, log };
}

export async function historyOf(lines) {
  const { history, log } = await testHistory();
  await log(lines);
  return history;
}

export async function storedFlows(history) {
  const flows = [];
  for await (const flow of allFlows(history)) flows.push(flow);
  return flows;
}

/** Every row that says anything about the user, by table. */
export async function dump(database) {
  const tables = await database.query(
    "select name from sqlite_schema where type = 'table' and name not in ('classifier', 'sqlite_sequence')",
    [],
  );
  const rows = {};
  for (const [table] of tables) rows[table] = await database.query(`select * from ${table}`, []);
  return rows;
}
