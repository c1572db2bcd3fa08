// Fails if an exported iOS bundle holds any of the project's tooling, and prints its size.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { formatBytes } from '../src/model/quantities';

const TOOLING = /^\/(dev|test|e2e|bench|tools|server)\//;

const [, , folder = 'dist'] = process.argv;
const readJson = (path: string) => JSON.parse(readFileSync(join(folder, path), 'utf8'));
const sizeOf = (paths: string[]) =>
  formatBytes(paths.reduce((sum, path) => sum + statSync(join(folder, path)).size, 0));

const { bundle, assets }: { bundle: string; assets: { path: string }[] } =
  readJson('metadata.json').fileMetadata.ios;
const sources: string[] = readJson(`${bundle}.map`).sources;

if (!sources.includes('/index.ts')) throw new Error('The bundle does not hold the phone entry');
const strays = sources.filter((source) => TOOLING.test(source));
if (strays.length > 0) throw new Error(`The bundle holds tooling: ${strays.join(', ')}`);

const assetSize = sizeOf(assets.map(({ path }) => path));
console.log(`iOS bundle: ${sizeOf([bundle])} from ${sources.length} modules, assets ${assetSize}`);
