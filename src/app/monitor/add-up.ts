import type { Counts } from '../../history/queries/totals';

/** What a report does not know counts as zero. */
export function addUp(rows: readonly Counts[]): Record<keyof Counts, number> {
  const total = { contacts: 0, blocked: 0, bytes: 0 };
  for (const { contacts, blocked, bytes } of rows) {
    total.contacts += contacts;
    total.blocked += blocked ?? 0;
    total.bytes += bytes ?? 0;
  }
  return total;
}
