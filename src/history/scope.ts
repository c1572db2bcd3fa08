import type { LocalDay } from '../model/time';

/** `LIVE`, or the id of an imported report. */
export type Source = number;
export const LIVE: Source = 0;

/** What a query looks at. Both days are included, and a report ignores them. */
export interface Scope {
  source: Source;
  fromDay: LocalDay;
  toDay: LocalDay;
}

/** All that a source holds. */
export const wholeScope = (source: Source = LIVE): Scope => ({
  source,
  fromDay: 0,
  toDay: Number.MAX_SAFE_INTEGER,
});

/** In totals by network, stands for log lines that name none. */
export const UNKNOWN_NETWORK = '';
