import { type ImportResult, importReport } from '../../history/reports/import';
import { deleteReport } from '../../history/reports/reports';
import type { Source } from '../../history/scope';
import { messageOf } from '../../model/errors';
import type { PickedFile } from '../../model/picked-file';
import type { App } from '../app';
import { keepIfEqual } from '../keep-if-equal';
import { followSource, showSource } from './source';

export type ReportImport =
  | { kind: 'reading'; name: string; percent: number }
  | ({ kind: 'done' } & ImportResult)
  | { kind: 'failed'; message: string };

/** Imports a report and shows it. How that goes is in `state.reportImport`, for any screen to tell. */
export async function openReport(app: App, file: PickedFile): Promise<void> {
  const tell = (status: ReportImport) =>
    app.update({ reportImport: keepIfEqual(app.state.reportImport, status) });
  const tellProgress = (share: number) =>
    tell({ kind: 'reading', name: file.name, percent: Math.floor(share * 100) });

  tellProgress(0);
  try {
    const result = await importReport(await app.history(), file, tellProgress);
    showSource(app, result.report.id);
    app.noteHistoryChange();
    tell({ kind: 'done', ...result });
  } catch (error) {
    tell({ kind: 'failed', message: messageOf(error) });
  }
}

/** Once it has been seen. An import that is under way goes on. */
export function forgetImportOutcome(app: App): void {
  if (app.state.reportImport?.kind !== 'reading') app.update({ reportImport: null });
}

export async function removeReport(app: App, id: Source): Promise<void> {
  await deleteReport(await app.history(), id);
  forgetImportOutcome(app);
  await followSource(app);
  app.noteHistoryChange();
}
