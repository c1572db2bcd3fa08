import Papa from 'papaparse';
import { companyById } from '../../catalog/companies';
import { destinationLabel } from '../../history/destination';
import { routeTotals } from '../../history/queries/route-totals';
import { type UsageKey, usageByDay } from '../../history/queries/usage';
import { LIVE, type Scope } from '../../history/scope';
import { mapInSlices } from '../../model/slices';
import { appNameOf } from '../../policy/apps';
import { networkLabelOf } from '../../policy/networks';
import type { App } from '../app';
import { datedFileName, isoDateOf } from './file-name';

export type CsvTable = 'domain' | UsageKey;

// Papa's own pattern misses a formula with a line break in it.
const FORMULA = /^[=+\-@\t\r]/;

async function domainTable(app: App, scope: Scope) {
  const totals = await routeTotals(await app.history(), scope);
  const ifLive = <Cell>(...cells: Cell[]) => (scope.source === LIVE ? cells : []);
  const fields = ['App', 'App ID', 'Destination', 'Company', 'Category', 'Country', 'Contacts'];
  const data = await mapInSlices(
    totals.sort((a, b) => b.contacts - a.contacts),
    (total) => [
      appNameOf(app.state.setup, total.appId),
      total.appId,
      destinationLabel(total),
      total.companyId && companyById(total.companyId)?.name,
      total.category,
      total.place,
      total.contacts,
      ...ifLive(total.blocked, total.bytes),
    ],
  );
  return { fields: [...fields, ...ifLive('Blocked', 'Bytes')], data };
}

async function usageTable(app: App, scope: Scope, by: UsageKey) {
  const [subject, nameOf] = by === 'app' ? ['App', appNameOf] : ['Network', networkLabelOf];
  const days = await usageByDay(await app.history(), scope, by);
  const data = await mapInSlices(days, ({ day, id, bytes }) => [
    isoDateOf(day),
    nameOf(app.state.setup, id ?? ''),
    bytes,
  ]);
  return { fields: ['Date', subject, 'Bytes'], data };
}

export async function shareCsv(app: App, scope: Scope, by: CsvTable): Promise<void> {
  const table = await (by === 'domain' ? domainTable(app, scope) : usageTable(app, scope, by));
  // Without a byte-order mark, Excel misreads every letter beyond ASCII.
  const text = Papa.BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA });
  await app.ports.shareFile(datedFileName(app, `by-${by}.csv`), text);
}
