import { installIndex } from '../lists/installed';
import type { BundledFile } from '../model/bundled-data';
import { momentOf } from '../model/time';
import { App } from './app';
import { sourceRecord } from './files/source';
import type { Ports } from './ports';
import { dailyTotalsRecord, findingsRecord, installRecord, setupRecord } from './records';
import { openShield } from './shield/shield-state';

/** Throws an `UnreadableRecordError` before it writes anything, so the filter keeps its rules. */
export async function openApp(ports: Ports): Promise<App> {
  const setup = setupRecord.load(ports.settings);
  const install = installRecord.load(ports.settings);
  const installBundled = async (name: BundledFile) =>
    installIndex(ports.files, name, await ports.bundled.read(name));
  const [top50, full, suffixes, permission] = await Promise.all([
    installBundled('top50'),
    installBundled('full'),
    installBundled('suffixes'),
    ports.filter.permission(),
  ]);
  return new App(ports, {
    setup,
    install,
    findings: findingsRecord.loadOrReset(ports.derived),
    ...(await openShield(ports, { top50, full })),
    suffixes,
    dailyTotals: dailyTotalsRecord.loadOrReset(ports.derived),
    wifiName: null,
    isNetworkInDoubt: true,
    isPurchaseInDoubt: true,
    moment: momentOf(ports.clock),
    health: permission === 'on' ? { kind: 'checking', unanswered: 0 } : { kind: permission },
    meters: [],
    source: sourceRecord.loadOrReset(ports.derived).source,
    reportImport: null,
    historyRevision: 0,
    catchUpShare: null,
    upkeepError: null,
  });
}
