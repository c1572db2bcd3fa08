import { readFilterState } from '../filter/filter-state';
import { installIndex } from '../lists/installed';
import type { BundledFile } from '../model/bundled-data';
import { momentOf } from '../model/time';
import { App } from './app';
import { sourceRecord } from './files/source';
import type { Ports } from './ports';
import {
  dailyTotalsRecord,
  findingsRecord,
  type Install,
  installRecord,
  setupRecord,
} from './records';
import { openShield } from './shield/shield-state';

/** An install that starts afresh adopts the filter's count, which would take another for a wipe. */
async function loadInstall({ settings, files }: Ports): Promise<Install> {
  const install = installRecord.load(settings);
  const filter = install.trial === null ? await readFilterState(files) : null;
  return { ...install, wipeCount: Math.max(install.wipeCount, filter?.wipeCount ?? 0) };
}

/** Throws an `UnreadableRecordError` before it writes anything, so the filter keeps its rules. */
export async function openApp(ports: Ports): Promise<App> {
  const setup = setupRecord.load(ports.settings);
  const install = await loadInstall(ports);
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
