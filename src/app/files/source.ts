import { z } from 'zod';
import { listReports } from '../../history/reports/reports';
import { LIVE, type Source } from '../../history/scope';
import type { App } from '../app';
import { canFilter } from '../filter-health';
import { storedRecord } from '../stored-record';

const sourceSchema = z.object({ version: z.literal(1), source: z.int().default(LIVE) });

export const sourceRecord = storedRecord('source', sourceSchema.parse);

/** Chooses what the screens show, also after a restart. */
export function showSource(app: App, source: Source): void {
  if (source === app.state.source) return;
  app.update({ source });
  sourceRecord.save(app.ports.derived, { version: 1, source });
}

/** Leaves a report that is gone. A phone that cannot filter shows its newest report. */
export async function followSource(app: App): Promise<void> {
  const { source } = app.state;
  const prefersLive = canFilter(app.state);
  if (source === LIVE && prefersLive) return;
  const reports = await listReports(await app.history());
  if (source !== app.state.source || reports.some(({ id }) => id === source)) return;
  showSource(app, prefersLive ? LIVE : (reports[0]?.id ?? LIVE));
}
