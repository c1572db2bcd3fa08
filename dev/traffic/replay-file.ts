import { InputError } from '../../src/model/errors';
import type { PickedFile } from '../../src/model/picked-file';
import { formatBytes, MEGABYTE } from '../../src/model/quantities';
import type { Network } from '../../src/model/setup';
import { readAttempts } from '../replay/attempts';
import { BATCH, type Progress, play, type Stage } from './play';

const MAX_FILE_BYTES = 500 * MEGABYTE;

/** Plays a file of connection attempts, moved in time so that the latest happens now. */
export async function replayFile(
  stage: Stage,
  file: PickedFile,
  networks: readonly Network[],
  progress: Progress,
) {
  if (file.size > MAX_FILE_BYTES)
    throw new InputError(`${file.name} is larger than ${formatBytes(MAX_FILE_BYTES)}.`);

  const skipped = { count: 0, first: '' };
  const skip = (lineNumber: number, why: string) => {
    skipped.count += 1;
    skipped.first ||= `Line ${lineNumber}: ${why}.`;
  };
  let total = 0;
  let latest = 0;
  for await (const batch of readAttempts(file, networks, skip)) {
    total += batch.length;
    latest = Math.max(latest, ...batch.map(({ startedAt }) => startedAt));
  }
  if (total === 0)
    throw new InputError(`${file.name} holds no connection attempts. ${skipped.first}`);

  const shift = stage.phone.clock.now() - latest;
  async function* shifted() {
    for await (const batch of readAttempts(file, networks, () => {})) {
      for (const attempt of batch) attempt.startedAt += shift;
      while (batch.length > 0) yield batch.splice(0, BATCH);
    }
  }
  return { ...(await play(stage, shifted(), total, progress)), skipped };
}
