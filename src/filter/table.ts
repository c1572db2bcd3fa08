import { type Facts, type Indexes, type Test, testOf } from './conditions';
import type { Row } from './snapshot';

type Shelf = Map<string | null, number[]>;

function file(shelf: Shelf, keys: readonly string[], position: number): void {
  for (const key of keys) {
    const positions = shelf.get(key);
    if (positions) positions.push(position);
    else shelf.set(key, [position]);
  }
}

/** A first-match table. Rows are filed by host or app, so a flow meets only those that concern it. */
export class Table<TableRow extends Row> {
  private readonly byHost: Shelf = new Map();
  private readonly byApp: Shelf = new Map();
  private readonly general: number[] = [];
  private readonly tests = new Map<TableRow, Test>();

  constructor(
    private readonly rows: readonly TableRow[],
    private readonly indexes: Indexes,
  ) {
    rows.forEach(({ when }, position) => {
      if (when.hosts) file(this.byHost, when.hosts, position);
      else if (when.apps) file(this.byApp, when.apps, position);
      else this.general.push(position);
    });
  }

  firstMatch(facts: Facts): TableRow | undefined {
    let first = this.earliest(this.byApp.get(facts.appId), this.rows.length, facts);
    for (const domain of facts.domains)
      first = this.earliest(this.byHost.get(domain), first, facts);
    return this.rows[this.earliest(this.general, first, facts)];
  }

  private earliest(positions: number[] | undefined, before: number, facts: Facts): number {
    return positions?.find((at) => at < before && this.matches(this.rows[at], facts)) ?? before;
  }

  private matches(row: TableRow | undefined, facts: Facts): boolean {
    if (!row) return false;
    // Most rows never meet a flow before the next edit replaces them.
    const test = this.tests.get(row) ?? testOf(row.when, this.indexes);
    this.tests.set(row, test);
    return test(facts);
  }
}
