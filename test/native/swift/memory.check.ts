import { expect, test } from 'vitest';
import { buildListIndex } from '../../../src/filter/list-index';
import { indexPath, SNAPSHOT_PATH } from '../../../src/filter/shared-files';
import { MAX_SNAPSHOT_BYTES } from '../../../src/filter/snapshot';
import { MAX_DOMAINS } from '../../../src/model/setup';
import { LISTS } from '../../../src/model/tracker-list';
import { compile } from '../../../src/policy/compile/compile';
import { parseSetup } from '../../../src/policy/parse-setup';
import { measureInSwift } from '../../../tools/filter-tool';
import { compileFacts } from '../../support/compiled';
import { sharedFolder, writeSnapshot } from './swift-filter';

const MIB = 2 ** 20;
const onLinux = test.runIf(process.platform === 'linux');

const numbered = (length, item) => Array.from({ length }, (_, at) => item(at));
const domain = (at) => `tracker-${at}.example.net`;
const appId = (at) => `com.example.app${at % 150}`;
const attempt = (at) => ({ id: `${at}`, appId: appId(at), host: `a.${domain(at)}` });

async function folderWith(setup) {
  const shared = await sharedFolder();
  const whole = parseSetup({ version: 1, enabledLists: LISTS, ...setup });
  await writeSnapshot(shared.files, compile(whole, compileFacts()));
  return shared;
}

onLinux('500,000 domains and a million verdicts take under 5 MiB of anonymous memory', async () => {
  const { folder, files } = await folderWith({});
  await files.replace(indexPath('hagezi'), buildListIndex(numbered(500_000, domain)));
  const memory = measureInSwift('memory', folder, numbered(1_000_000, attempt));
  expect(memory.blocked).toBe(500_000);
  expect(memory.addedAnonymousBytes).toBeLessThan(5 * MIB);
});

const block = (at) => ({ id: `${at}`, domain: domain(at), scope: 'everywhere' });
const group = (at) => ({
  id: `${at}`,
  name: 'Trackers',
  domains: numbered(MAX_DOMAINS, (position) => domain(at * MAX_DOMAINS + position)),
});
const blocksAll = { id: 'default', name: 'Default', blockedGroupIds: numbered(5, String) };

onLinux.each([
  ['domain blocks', { domainBlocks: numbered(MAX_DOMAINS, block) }],
  ['groups', { groups: numbered(5, group), profiles: [blocksAll] }],
])('a snapshot nearly full of %s loads well within the 50 MiB', async (_, setup) => {
  const { folder, files } = await folderWith(setup);
  expect((await files.read(SNAPSHOT_PATH)).length).toBeGreaterThan(0.8 * MAX_SNAPSHOT_BYTES);
  const memory = measureInSwift('memory', folder, numbered(100, attempt));
  expect(memory.blocked).toBe(100);
  expect(memory.addedPeakBytes).toBeLessThan(30 * MIB);
});
