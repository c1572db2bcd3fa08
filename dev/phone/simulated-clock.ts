import { tzOffset } from '@date-fns/tz';
import { type Clock, MINUTE } from '../../src/model/time';
import type { PhoneState } from './phone-state';

// Offsets change only on a quarter of an hour, and looking one up costs more than a verdict.
const OFFSET_HOLDS = 15 * MINUTE;

export function simulatedClock(state: () => PhoneState): Clock {
  let last = { timeZone: '', quarter: 0, offset: 0 };
  return {
    now: () => state().frozenAt ?? Date.now() + state().clockShift,
    utcOffset(at) {
      const { timeZone } = state();
      const quarter = Math.floor(at / OFFSET_HOLDS);
      if (timeZone !== last.timeZone || quarter !== last.quarter) {
        last = { timeZone, quarter, offset: tzOffset(timeZone, new Date(at)) };
      }
      return last.offset;
    },
  };
}
