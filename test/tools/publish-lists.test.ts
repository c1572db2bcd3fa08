import { spawnSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { refreshLists } from '../../src/app/shield/refresh';
import { MANIFEST_FILE, verifyManifest } from '../../src/lists/manifest';
import { publishLists } from '../../tools/lists/publisher';
import { newSigningKey } from '../../tools/lists/signing';
import { startAppWithLists, startListServer } from '../support/list-server';

const listOf = (length) => Array.from({ length }, (_, n) => `t${n}.example\r\n`).join('');

/** Hagezi comes from a file, and EasyPrivacy from an address. */
async function start() {
  const root = await mkdtemp(join(tmpdir(), 'publish-lists-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const server = await startListServer();
  server.files.set('upstream', '! Title\n||metrics.example^\n');
  const folder = join(root, 'out');
  const sources = { hagezi: join(root, 'hagezi.txt'), easyprivacy: `${server.address}/upstream` };

  async function publish(hagezi, options) {
    await writeFile(sources.hagezi, hagezi);
    return publishLists({ folder, key: server.key, sources, ...options });
  }
  async function published() {
    const read = async (name) => [name, await readFile(join(folder, name), 'utf8')];
    return new Map(await Promise.all((await readdir(folder)).map(read)));
  }
  return { root, folder, server, publish, published };
}

test('the app takes what is published, which is unchanged and has its licences', async () => {
  const { server, publish, published } = await start();
  await publish(listOf(3));
  const files = await published();
  expect([...files.values()]).toContain(listOf(3));
  expect(files.get('LICENCES.txt')).toContain('The EasyList authors');
  expect(files.get('GPL-3.0.txt')).toContain('GNU GENERAL PUBLIC LICENSE');

  for (const [name, text] of files) server.files.set(name, text);
  const enabledLists = ['hagezi', 'easyprivacy'];
  const { app, reaches } = await startAppWithLists(server, { enabledLists });
  await refreshLists(app);
  expect([await reaches('t2.example'), await reaches('metrics.example')]).toEqual([false, false]);
});

test.each([
  ['empty', '', 'no domains'],
  ['a web page', `<html>\n${listOf(10)}`, 'web page'],
  ['in another format', `${listOf(10)}${'0.0.0.0 ads.example\n'.repeat(11)}`, 'format'],
  ['shrunken', listOf(7), 'shrank from 10 to 7'],
])('an upstream that is %s changes nothing', async (_name, text, reason) => {
  const { publish, published } = await start();
  await publish(listOf(10));
  const before = await published();
  await expect(publish(text)).rejects.toThrow(reason);
  expect(await published()).toEqual(before);
});

test('only the last two editions are kept, beside files of others', async () => {
  const { folder, publish, published } = await start();
  await publish(listOf(30));
  await writeFile(join(folder, 'hagezi-notes.txt'), 'mine');
  for (const length of [20, 10]) await publish(listOf(length), { allowShrinking: true });
  const kept = [...(await published())].filter(([name]) => name.startsWith('hagezi'));
  expect(kept.map(([, text]) => text).sort()).toEqual(['mine', listOf(10), listOf(20)]);
});

test('a folder is never signed with a second key', async () => {
  const { publish } = await start();
  await publish(listOf(3));
  await expect(publish(listOf(3), { key: newSigningKey() })).rejects.toThrow('not signed with');
});

test('the commands make a private key once, and publish with it', async () => {
  const { root, folder } = await start();
  const run = (...args) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'tools/lists/main.ts', ...args], {
      encoding: 'utf8',
    });
  const key = join(root, 'lists.key');
  const [publicKey] = /[0-9a-f]{64}/.exec(run('key', key).stdout);
  expect((await stat(key)).mode & 0o777).toBe(0o600);
  expect(run('key', key)).toMatchObject({ status: 1, stderr: expect.stringContaining('exists') });

  const { stdout } = run(
    'publish',
    `--key=${key}`,
    `--out=${folder}`,
    '--hagezi=dev/services/sample-lists/pro-onlydomains.txt',
    '--easyprivacy=dev/services/sample-lists/easyprivacy.txt',
  );
  expect(stdout).toContain('10 domains, 3 lines skipped');
  const { lists } = verifyManifest(await readFile(join(folder, MANIFEST_FILE)), publicKey);
  expect(Object.keys(lists)).toEqual(['hagezi', 'easyprivacy']);
});
