import type { LocalDay } from '../model/time';
import type { MeterReading } from './filter-state';
import type { Meter, MeterState } from './snapshot';

export function periodStartOf({ periodStarts, periodDays }: Meter, day: LocalDay): LocalDay {
  const next = periodStarts.findIndex((start) => start > day);
  if (next > 0) return periodStarts[next - 1] ?? day;
  const nearest = periodStarts.at(next) ?? day;
  return nearest + Math.floor((day - nearest) / periodDays) * periodDays;
}

export const counts = (meter: Meter, appId: string, networkId: string): boolean =>
  (meter.appId ?? appId) === appId && (meter.networkId ?? networkId) === networkId;

/** The bytes on record for the meter, unless its scope or period has changed since. */
export function recordedBytes(
  meter: Meter,
  readings: readonly MeterReading[],
  day: LocalDay,
): number | undefined {
  const reading = readings.find(({ id }) => id === meter.id);
  const isCurrent =
    reading?.appId === meter.appId &&
    reading.networkId === meter.networkId &&
    reading.periodStart === periodStartOf(meter, day);
  return isCurrent ? reading.usedBytes : undefined;
}

export function meterStateOf(meter: Meter, usedBytes: number): MeterState {
  if (usedBytes >= meter.capBytes) return 'reached';
  return usedBytes >= meter.warningBytes ? 'warning' : 'ok';
}
