// The commands behind `npm run lists:key` and `npm run lists:publish`.
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { InputError, messageOf } from '../../src/model/errors';
import { countOf, formatBytes } from '../../src/model/quantities';
import { LIST_NAMES } from '../../src/model/tracker-list';
import { publishLists } from './publisher';
import { newSigningKey, publicKeyOf, readSigningKey } from './signing';
import { UPSTREAMS } from './upstreams';

const USAGE = `Usage:
  npm run lists:key -- FILE.key
  npm run lists:publish -- --key FILE.key --out FOLDER
      [--hagezi ADDRESS|FILE] [--easyprivacy ADDRESS|FILE] [--allow-shrinking]`;

async function makeKey(args: string[]): Promise<void> {
  const [path, ...rest] = parseArgs({ args, allowPositionals: true }).positionals;
  if (!path || rest.length > 0) throw new InputError(USAGE);
  if (!path.endsWith('.key')) throw new InputError('End the name in .key, so that git ignores it.');
  const key = newSigningKey();
  const pem = key.export({ type: 'pkcs8', format: 'pem' });
  await writeFile(path, pem, { flag: 'wx', mode: 0o600 }).catch((error) => {
    throw error.code === 'EEXIST' ? new InputError(`${path} exists, and is left as it is.`) : error;
  });
  console.log(`The private key is in ${path}. Keep it secret.\nPublic key: ${publicKeyOf(key)}`);
}

async function publish(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      key: { type: 'string' },
      out: { type: 'string' },
      hagezi: { type: 'string', default: UPSTREAMS.hagezi.address },
      easyprivacy: { type: 'string', default: UPSTREAMS.easyprivacy.address },
      'allow-shrinking': { type: 'boolean' },
    },
  });
  if (!values.key || !values.out) throw new InputError(USAGE);
  const editions = await publishLists({
    folder: values.out,
    key: await readSigningKey(values.key),
    sources: values,
    allowShrinking: values['allow-shrinking'],
  });
  for (const { id, release, domainCount, skippedLines } of editions) {
    const counts = `${countOf(domainCount, 'domain')}, ${countOf(skippedLines, 'line')} skipped`;
    console.log(`${LIST_NAMES[id]}: ${formatBytes(release.size)}, ${counts}`);
  }
}

async function main([command, ...args]: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  await (command === 'key' ? makeKey(args) : publish(args));
}

main(process.argv.slice(2)).catch((error) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
