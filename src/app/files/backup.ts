import { z } from 'zod';
import { CHUNK_BYTES } from '../../history/json-lines';
import { looksLikeReport } from '../../history/reports/record';
import type { PickedFile } from '../../model/picked-file';
import type { Setup } from '../../model/setup';
import { writeBackup } from '../../policy/backup';
import { parseSetup } from '../../policy/parse-setup';
import type { App } from '../app';
import { storedRecord } from '../stored-record';
import { datedFileName } from './file-name';

const replacedSchema = z.object({
  version: z.literal(1),
  setup: z.looseObject({}).transform(parseSetup).optional(),
});

const replacedRecord = storedRecord('replacedSetup', replacedSchema.parse);

export const shareBackup = (app: App): Promise<void> =>
  app.ports.shareFile(datedFileName(app, 'backup.json'), writeBackup(app.state.setup));

/** Replaces the whole setup, and keeps the old one to go back to. */
export async function restoreSetup(app: App, setup: Setup): Promise<void> {
  const { derived } = app.ports;
  const earlier = replacedRecord.loadOrReset(derived);
  replacedRecord.save(derived, { version: 1, setup: app.state.setup });
  try {
    await app.edit(() => setup);
  } catch (error) {
    // A restore that was refused must not cost the way back from the one before.
    if (app.state.setup !== setup) replacedRecord.save(derived, earlier);
    throw error;
  }
}

/** The setup as it was before the last restore. */
export const replacedSetup = (app: App): Setup | undefined =>
  replacedRecord.loadOrReset(app.ports.derived).setup;

/** For a file from the share sheet, where the user has not said which kind it is. */
export const seemsToBeBackup = async (file: PickedFile): Promise<boolean> =>
  /\.json$/i.test(file.name) && !looksLikeReport(await file.read(0, CHUNK_BYTES));
