import type { MeterReading } from '../filter/filter-state';
import { Rules } from '../filter/rules';
import { MAX_SNAPSHOT_BYTES, type Snapshot } from '../filter/snapshot';
import { MAX_LEARNED_BYTES } from '../history/learned';
import type { Source } from '../history/scope';
import type { InstalledIndex, InstalledLists } from '../lists/installed';
import { InputError } from '../model/errors';
import type { Setup } from '../model/setup';
import { encodeText } from '../model/text';
import type { Moment } from '../model/time';
import { compile, compileStanding } from '../policy/compile/compile';
import type { CompileFacts } from '../policy/compile/facts';
import { newId } from '../policy/edits/edit';
import type { Tier } from '../policy/tiers';
import { tierOf } from '../policy/trial';
import type { ReportImport } from './files/reports';
import type { FilterHealth } from './filter-health';
import type { DailyTotals, Findings, Install } from './records';
import type { ShieldState } from './shield/shield-state';

/** Bytes of the snapshot that are kept free for learned domains, which stand in two tables. */
const ROOM_TO_LEARN = 2 * MAX_LEARNED_BYTES;

/** What is stored or observed. */
export interface Given extends ShieldState {
  setup: Setup;
  install: Install;
  findings: Findings;
  dailyTotals: DailyTotals;
  lists: InstalledLists;
  suffixes: InstalledIndex;
  wifiName: Snapshot['wifiName'];
  /** The phone's network has to be read again. */
  isNetworkInDoubt: boolean;
  /** The store has to be asked again. */
  isPurchaseInDoubt: boolean;
  /** Follows the clock by the minute. */
  moment: Moment;
  health: FilterHealth;
  meters: MeterReading[];
  /** What the screens show: live traffic, or an imported report. */
  source: Source;
  reportImport: ReportImport | null;
  /** Grows whenever history changes. */
  historyRevision: number;
  /** From 0 to 1 while a long log is being read. */
  catchUpShare: number | null;
  /** Why the last round of upkeep failed, if it did. */
  upkeepError: unknown;
}

/** What follows from it. */
export interface Compiled {
  tier: Tier;
  /** The rules that the filter runs. */
  rules: Rules;
  /** Those of them that hold at any time and on any network. */
  standing: Rules;
}

export type AppState = Given & Compiled;

/** The rules need compiling again only when one of these is replaced. */
export function ruleInputsOf({ setup, install, findings, lists, wifiName, moment }: Given) {
  const tier = Object.values(tierOf(install.isPro, install.trial));
  const { overrides, wipeCount } = install;
  return [
    setup,
    overrides,
    wipeCount,
    findings.learnedNeeded,
    lists,
    wifiName,
    moment.day,
    ...tier,
  ];
}

const compileFactsOf = (
  { install, findings, lists, suffixes, wifiName, moment }: Given,
  ownAppId: string,
): CompileFacts => ({
  revision: newId(),
  ownAppId,
  today: moment.day,
  tier: tierOf(install.isPro, install.trial),
  overrides: install.overrides,
  wipeCount: install.wipeCount,
  wifiName,
  suffixIndex: suffixes.file,
  listIndexes: Object.fromEntries(Object.entries(lists).map(([id, { file }]) => [id, file])),
  learnedNeeded: findings.learnedNeeded,
});

export function compileRules(given: Given, ownAppId: string): Compiled {
  const facts = compileFactsOf(given, ownAppId);
  const installed = [given.suffixes, ...Object.values(given.lists)];
  const indexes = new Map(installed.map(({ file, index }) => [file, index]));
  return {
    tier: facts.tier,
    rules: new Rules(compile(given.setup, facts), indexes),
    standing: new Rules(compileStanding(given.setup, facts), indexes),
  };
}

/** Refuses a setup that the filter could not load. Paused rules count, since a purchase wakes them. */
export function checkRulesFit(given: Given, ownAppId: string): void {
  const snapshot = compile(given.setup, {
    ...compileFactsOf(given, ownAppId),
    tier: { kind: 'pro' },
    learnedNeeded: [],
  });
  if (encodeText(JSON.stringify(snapshot)).length > MAX_SNAPSHOT_BYTES - ROOM_TO_LEARN) {
    throw new InputError(
      'That is more rules than the filter can hold. Shorten a group, or delete some blocks.',
    );
  }
}
