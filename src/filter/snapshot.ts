import type { BlockReason } from '../model/flow';
import type { NetworkType } from '../model/network';
import type { LocalDay } from '../model/time';

export const SNAPSHOT_VERSION = 1;
/** The filter refuses more, because reading it could take an extension past its 50 MiB. */
export const MAX_SNAPSHOT_BYTES = 3_000_000;

/** Every condition that is given must hold. A list holds when one of its items does. */
export interface Conditions {
  apps?: readonly string[];
  /** The registrable domain that the app's id spells. */
  appDomains?: readonly string[];
  /** Domains, each with its subdomains. */
  hosts?: readonly string[];
  /** The name of a list index that covers the host. */
  index?: string;
  /** The host is under the domain that the app's id spells. */
  ownDomain?: true;
  local?: true;
  networks?: readonly string[];
  networkTypes?: readonly NetworkType[];
  /** The phone has stayed on the network that it joined at this instant. */
  joinedAt?: number;
  /** Minutes of the week, from the first up to but not including the second. */
  minutes?: readonly (readonly [number, number])[];
  from?: number;
  /** Exclusive. */
  until?: number;
  profiles?: readonly string[];
  /** The id of a meter that has reached its cap. */
  exhausted?: string;
  /** None of these holds. */
  unless?: readonly Omit<Conditions, 'unless'>[];
}

export interface Row {
  when: Conditions;
}

export interface Notice {
  title: string;
  body: string;
}

export interface ProfileRow extends Row {
  profile: string;
  rule: string;
  /** Posted when this row changes the active profile. */
  notice?: Notice;
}

export interface BlockRow extends Row {
  action: 'block';
  reason: BlockReason;
  rule: string;
}

export interface AllowRow extends Row {
  action: 'allow';
  rule: string;
}

/** Leaves the rest of its table unread, and the flow to the tables after it. */
export interface SkipRow extends Row {
  action: 'skip';
}

export type VerdictRow = BlockRow | AllowRow | SkipRow;

export const METER_STATES = ['ok', 'warning', 'reached'] as const;
export type MeterState = (typeof METER_STATES)[number];

export interface Meter {
  id: string;
  /** While this does not hold, the meter counts in silence. */
  when: Conditions;
  /** What it counts. Null is any. */
  appId: string | null;
  networkId: string | null;
  warningBytes: number;
  capBytes: number;
  /** Ascending. Before the first and after the last, periods last `periodDays`. */
  periodStarts: readonly LocalDay[];
  periodDays: number;
  notices: Record<MeterState, Notice>;
}

/** All that the filter knows of the user's setup. In every table the first matching row counts. */
export interface Snapshot {
  version: typeof SNAPSHOT_VERSION;
  /** The filter repeats it in its state, to show which rules it runs on. */
  revision: string;
  /** When it changes, the filter forgets everything that it has recorded. */
  wipeCount: number;
  retention: (Row & { days: number })[];
  /** The Wi-Fi network's id as the app read it, for one stay on that network. */
  wifiName: { id: string; joinedAt: number } | null;
  /** An index of public suffixes, with wildcards spelled `*.ck`. */
  suffixIndex: string;
  profiles: ProfileRow[];
  /** Read in order until one allows or blocks. A flow that none decides is allowed. */
  verdicts: VerdictRow[][];
  /** Allowed flows that are decided again as data moves. */
  watched: Row[];
  meters: Meter[];
}
