// The app without its screens: decides a file of connection attempts, and prints what history holds.
import { pipeline } from 'node:stream/promises';
import { messageOf } from '../../src/model/errors';
import { MEGABYTE } from '../../src/model/quantities';
import { readDiskFile } from '../node/disk-file';
import { parseOptions } from './options';
import { play } from './play';
import { printedLines } from './print';
import { startApp } from './start';

const MAX_FILE_BYTES = 500 * MEGABYTE;

async function replay(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  const file = await readDiskFile(options.path, MAX_FILE_BYTES);
  const { app, phone } = await startApp(options);
  const source = await play(app, phone, file, console.error);
  await pipeline(printedLines(app, source, options.print), process.stdout);
}

replay().catch((error) => {
  // The reader has seen enough, as with `| head`.
  if (error.code === 'EPIPE') return;
  console.error(messageOf(error).replaceAll('\n', ' '));
  process.exitCode = 1;
});
