import { spelledDomain } from '../model/app-id';
import { domainsCovering } from '../model/host';
import type { Moment } from '../model/time';
import type { Endpoints } from './attempt';
import { type Facts, type Indexes, type Situation, testOf } from './conditions';
import type { NetworkStay } from './filter-state';
import type { AllowRow, BlockRow, Conditions, ProfileRow, Snapshot } from './snapshot';
import { Table } from './table';

/** The row that decided a flow. Null when none did, and the flow is allowed. */
export type Decision = AllowRow | BlockRow | null;

// Facts are spelled out, here and below, because spreading them would cost more than a verdict.
const factsWithoutFlow = (moment: Moment, network: NetworkStay, profile: string | null): Facts => ({
  moment,
  network,
  profile,
  isExhausted: () => false,
  appId: '',
  appDomain: null,
  host: null,
  domains: [],
  local: false,
});

/** A snapshot and its indexes, ready to answer. */
export class Rules {
  private readonly profiles;
  private readonly retention;
  private readonly verdicts;
  private readonly watched;

  constructor(
    readonly snapshot: Snapshot,
    readonly indexes: Indexes,
  ) {
    this.profiles = new Table(snapshot.profiles, indexes);
    this.retention = new Table(snapshot.retention, indexes);
    this.verdicts = snapshot.verdicts.map((rows) => new Table(rows, indexes));
    this.watched = new Table(snapshot.watched, indexes);
  }

  activeProfile(moment: Moment, network: NetworkStay): ProfileRow | undefined {
    return this.profiles.firstMatch(factsWithoutFlow(moment, network, null));
  }

  retentionDays(moment: Moment, network: NetworkStay): number | undefined {
    return this.retention.firstMatch(factsWithoutFlow(moment, network, null))?.days;
  }

  holds(when: Conditions, moment: Moment, network: NetworkStay): boolean {
    const profile = this.activeProfile(moment, network)?.profile ?? null;
    return testOf(when, this.indexes)(factsWithoutFlow(moment, network, profile));
  }

  factsOf({ appId, host, local }: Endpoints, situation: Situation): Facts {
    const appDomain = spelledDomain(appId, (domain) => this.isPublicSuffix(domain));
    const domains = host === null ? [] : domainsCovering(host);
    const { moment, network, profile, isExhausted } = situation;
    return { moment, network, profile, isExhausted, appId, appDomain, host, domains, local };
  }

  decide(facts: Facts): Decision {
    for (const table of this.verdicts) {
      const row = table.firstMatch(facts);
      if (row && row.action !== 'skip') return row;
    }
    return null;
  }

  isWatched(facts: Facts): boolean {
    return this.watched.firstMatch(facts) !== undefined;
  }

  private isPublicSuffix(domain: string): boolean {
    const suffixes = this.indexes.get(this.snapshot.suffixIndex);
    if (!suffixes) return false;
    return suffixes.has(domain) || suffixes.has(`*${domain.slice(domain.indexOf('.'))}`);
  }
}
