import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name, ...lines) {
  const text = lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line)));
  writeFileSync(join(folder, name), text.join('\r\n'));
  return join(folder, name);
}

async function replay(...args) {
  const command = ['--import', 'tsx', 'dev/replay/main.ts', ...args];
  const ended = await promisify(execFile)(process.execPath, command).catch((error) => error);
  const linesOf = (text) => text.split('\n').filter(Boolean);
  const printed = linesOf(ended.stdout).map((line) => JSON.parse(line));
  return { printed, warnings: linesOf(ended.stderr), code: ended.code ?? 0 };
}

const attempt = (domain, startedAt = '2027-03-01T12:00:00Z') => ({
  appId: 'com.example.chat',
  domain,
  ip: '8.8.8.8',
  bytesIn: 100,
  startedAt,
});

test('decides each attempt afresh, keeps them all in order, and names bad lines', async () => {
  const traffic = saved(
    'traffic.jsonl',
    { ...attempt('doubleclick.net'), blocked: false },
    'not JSON',
    { ...attempt('video.example', '2026-01-01T00:00:00Z'), networkId: 'cellular' },
    attempt('video.example', '2028-01-01T00:00:00Z'),
    attempt('listed.example'),
  );
  const domainBlocks = [{ id: 'b', domain: 'video.example', scope: 'mobileOnly' }];
  const setup = saved('setup.json', { version: 1, domainBlocks });
  const list = `hagezi=${saved('list.txt', 'listed.example')}`;
  expect(await replay(traffic, '--setup', setup, '--list', list)).toMatchObject({
    code: 0,
    warnings: ['Skipped line 2: it is not one JSON object'],
    printed: [
      { blockReason: 'tracker', company: 'Google', category: 'advertising', bytesIn: 0 },
      { blockReason: 'domain', networkId: 'cellular', startedAt: '2026-01-01T00:00:00.000Z' },
      { blocked: false, networkId: null, countryCode: 'US', bytesIn: 100, local: false },
      { blockReason: 'tracker', company: null },
    ],
  });
});

test('prints apps, without grades on the free tier', async () => {
  const traffic = saved('apps.jsonl', attempt('doubleclick.net'), attempt('example.com'));
  const { printed } = await replay(traffic, '--print', 'apps', '--tier', 'free');
  expect(printed).toMatchObject([{ id: 'com.example.chat', grade: null, contacts: 2, bytes: 100 }]);
});

test('imports an App Privacy Report', async () => {
  const record = {
    type: 'networkActivity',
    bundleID: 'com.example.chat',
    timeStamp: '2027-03-01T12:00:00Z',
  };
  const report = saved('report.ndjson', { ...record, domain: 'doubleclick.net', hits: 7 });
  const { printed } = await replay(report, '--print', 'apps');
  expect(printed).toMatchObject([{ grade: 'B', contacts: 7, bytes: null }]);
});

test('refuses an unusable file in one line', async () => {
  expect(await replay(saved('notes.txt', 'milk', 'eggs'))).toEqual({
    code: 1,
    printed: [],
    warnings: ['“notes.txt” holds no connection attempts (line 1: it is not one JSON object).'],
  });
});
