import type { LedgerPage } from '../../src/filter/filter-state';
import type { FlowLine } from '../../src/filter/flow-line';
import type { Recorder } from '../../src/filter/recorder';
import {
  FILTER_STATE_PATH,
  ledgerPath,
  listSegments,
  removeActivityBefore,
  type Segment,
  segmentPath,
} from '../../src/filter/shared-files';
import { encodeText } from '../../src/model/text';
import type { LocalDay } from '../../src/model/time';
import type { FilterFiles } from './memory-storage';

/** Stores what the recorder returns: the log first, then the ledger, then the state. */
export class ActivityWriter {
  private readonly pending = new Map<LocalDay, string[]>();
  private segment: Segment | null = null;
  private expiredBefore = 0;

  constructor(private readonly files: FilterFiles) {}

  add(line: FlowLine): void {
    const lines = this.pending.get(line.day) ?? [];
    lines.push(`${JSON.stringify(line)}\n`);
    this.pending.set(line.day, lines);
  }

  async flush({ state, ledger }: Recorder, oldestDay: LocalDay): Promise<void> {
    const { wipeCount } = state;
    for (const [day, lines] of this.pending) {
      const segment = await this.segmentFor(day, wipeCount);
      await this.files.append(segmentPath(segment), encodeText(lines.join('')));
      this.pending.delete(day);
      const page: LedgerPage = { version: 1, day, wipeCount, entries: ledger.entriesOn(day) };
      await this.files.replace(ledgerPath(day), encodeText(JSON.stringify(page)));
    }
    if (oldestDay !== this.expiredBefore) await removeActivityBefore(this.files, oldestDay);
    this.expiredBefore = oldestDay;
    await this.files.replace(FILTER_STATE_PATH, encodeText(JSON.stringify(state)));
  }

  private async segmentFor(day: LocalDay, wipeCount: number): Promise<Segment> {
    if (this.segment?.day !== day || this.segment.wipeCount !== wipeCount) {
      const last = this.segment ?? (await listSegments(this.files)).at(-1);
      this.segment = { sequence: Math.max(Date.now(), (last?.sequence ?? 0) + 1), day, wipeCount };
    }
    return this.segment;
  }
}
