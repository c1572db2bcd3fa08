import type { LocalDay } from '../model/time';
import type { LedgerEntry, LedgerPage } from './filter-state';
import { counts, periodStartOf } from './meters';
import type { Meter } from './snapshot';

/** Bytes that left the local network, by day, app and network. */
export class Ledger {
  private readonly pages = new Map<LocalDay, Map<string, LedgerEntry>>();

  constructor(pages: readonly LedgerPage[] = []) {
    for (const { day, entries } of pages) for (const entry of entries) this.add(day, entry);
  }

  add(day: LocalDay, { appId, networkId, bytes }: LedgerEntry): void {
    const page = this.pages.get(day) ?? new Map<string, LedgerEntry>();
    const key = `${appId}\n${networkId}`;
    page.set(key, { appId, networkId, bytes: bytes + (page.get(key)?.bytes ?? 0) });
    this.pages.set(day, page);
  }

  entriesOn(day: LocalDay): LedgerEntry[] {
    return [...(this.pages.get(day)?.values() ?? [])];
  }

  sum(meter: Meter, periodStart: LocalDay): number {
    return [...this.pages.keys()]
      .filter((day) => periodStartOf(meter, day) === periodStart)
      .flatMap((day) => this.entriesOn(day))
      .filter(({ appId, networkId }) => counts(meter, appId, networkId))
      .reduce((sum, { bytes }) => sum + bytes, 0);
  }

  forgetBefore(oldestDay: LocalDay): void {
    for (const day of this.pages.keys()) if (day < oldestDay) this.pages.delete(day);
  }
}
