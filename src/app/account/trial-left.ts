import { HOUR, MINUTE } from '../../model/time';
import { TRIAL_LENGTH } from '../../policy/tiers';
import type { AppState } from '../state';

/** "24 h" or "40 min". Null outside the trial. */
export function trialLeftOf({ tier, moment }: AppState): string | null {
  if (tier.kind !== 'trial') return null;
  // The moment follows the clock by the minute, so it may lie just before the trial's start.
  const left = Math.min(tier.endsAt - moment.at, TRIAL_LENGTH);
  return left >= HOUR ? `${Math.ceil(left / HOUR)} h` : `${Math.ceil(left / MINUTE)} min`;
}
