import { readLedger } from '../../filter/filter-state';
import { Ledger } from '../../filter/ledger';
import { meterStateOf, periodStartOf, recordedBytes } from '../../filter/meters';
import type { Meter, MeterState } from '../../filter/snapshot';
import type { Limit } from '../../model/setup';
import type { LocalDay } from '../../model/time';
import { meterOf } from '../../policy/compile/limits';
import type { App } from '../app';
import type { AppState } from '../state';

export interface LimitStatus {
  /** `paused` by the tier, or `waiting` for its profile. */
  kind: MeterState | 'paused' | 'waiting';
  usedBytes: number;
  resetsOn: LocalDay;
}

function nextPeriodStart(meter: Meter, today: LocalDay): LocalDay {
  let day = today + 1;
  while (periodStartOf(meter, day) !== day) day += 1;
  return day;
}

export function limitStatusOf(
  state: Pick<AppState, 'setup' | 'rules' | 'moment' | 'findings' | 'meters'>,
  limit: Limit,
): LimitStatus {
  const { setup, rules, moment, findings, meters } = state;
  const meter = meterOf(setup, limit, moment.day);
  const usedBytes = recordedBytes(meter, meters, moment.day) ?? 0;
  const usage = { usedBytes, resetsOn: nextPeriodStart(meter, moment.day) };
  if (!rules.snapshot.meters.some(({ id }) => id === limit.id)) return { kind: 'paused', ...usage };
  if (!rules.holds(meter.when, moment, findings.network)) return { kind: 'waiting', ...usage };
  return { kind: meterStateOf(meter, usedBytes), ...usage };
}

export type Counted = Pick<Limit, 'scope' | 'targetId' | 'period' | 'resetDay'>;

/** What a limit would start from if it were saved now. */
export async function usedThisPeriod(app: App, counted: Counted): Promise<number> {
  const { setup, moment, install } = app.state;
  const meter = meterOf(setup, { ...counted, id: '', capBytes: 0, profileId: null }, moment.day);
  const ledger = new Ledger(await readLedger(app.ports.files, install.wipeCount));
  return ledger.sum(meter, periodStartOf(meter, moment.day));
}
