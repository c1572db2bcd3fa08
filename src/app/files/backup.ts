import { CHUNK_BYTES } from '../../history/json-lines';
import { looksLikeReport } from '../../history/reports/record';
import type { PickedFile } from '../../model/picked-file';
import type { Setup } from '../../model/setup';
import { writeBackup } from '../../policy/backup';
import { parseSetup } from '../../policy/parse-setup';
import type { App } from '../app';
import { setupRecord } from '../records';
import { storedRecord } from '../stored-record';
import { datedFileName } from './file-name';

const replacedRecord = storedRecord('replacedSetup', parseSetup);
/** Holds the current setup during a restore, while `replacedRecord` may hold the only copy of the next. */
const OUTGOING_KEY = 'outgoingSetup';

export const shareBackup = (app: App): Promise<void> =>
  app.ports.shareFile(datedFileName(app, 'backup.json'), writeBackup(app.state.setup));

/** Replaces the whole setup, and keeps the old one to go back to. */
export async function restoreSetup(app: App, setup: Setup): Promise<void> {
  const { settings } = app.ports;
  await finishRestore(app);
  settings.set(
    OUTGOING_KEY,
    settings.getString(setupRecord.key) ?? JSON.stringify(app.state.setup),
  );
  // Both store at once, so a screen never sees the new setup with the old way back.
  await Promise.all([app.edit(() => setup), finishRestore(app)]);
}

/** Also a chore. A restore that was refused or cut short leaves the way back from the one before. */
export async function finishRestore({ ports: { settings } }: App): Promise<void> {
  const outgoing = settings.getString(OUTGOING_KEY);
  if (outgoing === undefined) return;
  if (outgoing !== settings.getString(setupRecord.key)) settings.set(replacedRecord.key, outgoing);
  settings.remove(OUTGOING_KEY);
}

/** The setup as it was before the last restore. */
export const replacedSetup = ({ ports: { settings } }: App): Setup | undefined =>
  settings.getAllKeys().includes(replacedRecord.key) ? replacedRecord.load(settings) : undefined;

/** For a file from the share sheet, where the user has not said which kind it is. */
export const seemsToBeBackup = async (file: PickedFile): Promise<boolean> =>
  /\.json$/i.test(file.name) && !looksLikeReport(await file.read(0, CHUNK_BYTES));
