// Writes the smallest and the largest rule file that the app makes, for WebKit to compile.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fullList } from '../../src/catalog/trackers';
import { buildSafariRules } from '../../src/lists/safari-rules';

const UNUSUAL_DOMAINS = ['under_score.example', 'xn--bcher-kva.example', '0-0.example'];

function* endlessDomains() {
  for (let n = 1; ; n++) yield `${(Math.imul(n, 0x9e3779b1) >>> 0).toString(36)}.site${n}.example`;
}

async function main(folder: string): Promise<void> {
  const sources = [
    { id: 'blocks', domains: UNUSUAL_DOMAINS, thirdPartyOnly: false },
    { id: 'full', domains: fullList(), thirdPartyOnly: true },
    { id: 'endless', domains: endlessDomains(), thirdPartyOnly: true },
  ];
  const files = {
    smallest: await buildSafariRules([], []),
    full: await buildSafariRules(sources, ['allowed.doubleclick.net']),
  };
  for (const [name, { bytes, blockedDomains }] of Object.entries(files)) {
    await writeFile(join(folder, `${name}.json`), bytes);
    console.log(`The ${name} file has ${bytes.length} bytes and blocks ${blockedDomains} domains`);
  }
}

main(process.argv[2] ?? '.');
