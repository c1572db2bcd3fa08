import type { Row, Snapshot } from '../../filter/snapshot';
import type { AppDomain } from '../../model/setup';
import type { LocalDay } from '../../model/time';
import type { ListId } from '../../model/tracker-list';
import type { Overrides } from '../overrides';
import type { Tier } from '../tiers';

/** What the compiler needs beside the setup. */
export interface CompileFacts
  extends Pick<Snapshot, 'revision' | 'wipeCount' | 'wifiName' | 'suffixIndex'> {
  today: LocalDay;
  tier: Tier;
  ownAppId: string;
  overrides: Overrides;
  /** The index of each list that is on the phone. */
  listIndexes: Partial<Record<ListId, string>>;
  learnedNeeded: readonly AppDomain[];
}

/** Paid rows are left out on the free tier. In the trial they expire, with the app closed too. */
export function paid<PaidRow extends Row>({ tier }: CompileFacts, rows: PaidRow[]): PaidRow[] {
  if (tier.kind === 'pro') return rows;
  if (tier.kind === 'free') return [];
  return rows.map((row) => ({ ...row, when: { ...row.when, until: tier.endsAt } }));
}

export const paidIf = <PaidRow extends Row>(
  isPaid: boolean,
  facts: CompileFacts,
  rows: PaidRow[],
): PaidRow[] => (isPaid ? paid(facts, rows) : rows);
