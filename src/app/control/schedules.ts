import type { Schedule } from '../../model/setup';
import type { Moment } from '../../model/time';
import { hasPaidFeatures } from '../../policy/tiers';
import { isWithin, nextTurnOf } from '../../policy/week';
import type { AppState } from '../state';
import { activeProfileOf } from './profiles';

export interface ScheduleStatus {
  /** `outranked`: its window is open, but something of higher precedence chose another profile. */
  kind: 'paused' | 'off' | 'waiting' | 'running' | 'outranked';
  /** When its window next opens or closes. */
  turnsAt?: Moment;
}

export function scheduleStatusOf(
  state: Pick<AppState, 'rules' | 'moment' | 'findings' | 'tier'>,
  schedule: Schedule,
): ScheduleStatus {
  if (!schedule.enabled) return { kind: 'off' };
  if (!hasPaidFeatures(state.tier)) return { kind: 'paused' };
  const turnsAt = nextTurnOf(schedule, state.moment);
  if (!isWithin(schedule, state.moment)) return { kind: 'waiting', turnsAt };
  const isOutranked =
    schedule.action === 'profile' && activeProfileOf(state).id !== schedule.targetId;
  return { kind: isOutranked ? 'outranked' : 'running', turnsAt };
}
