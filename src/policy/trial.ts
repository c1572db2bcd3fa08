import { z } from 'zod';
import { MINUTE } from '../model/time';
import { type Tier, TRIAL_LENGTH } from './tiers';

export const trialSchema = z.object({
  startedAt: z.number(),
  /** When the app last looked at the clock. */
  checkedAt: z.number(),
});

export type Trial = z.output<typeof trialSchema>;

const isOver = ({ startedAt, checkedAt }: Trial) => checkedAt >= startedAt + TRIAL_LENGTH;

/** Follows the clock. When it is set back the start moves with it, so that no time is gained. */
export function trialAt(trial: Trial, now: number): Trial {
  if (isOver(trial)) return trial;
  const next = { startedAt: trial.startedAt - Math.max(0, trial.checkedAt - now), checkedAt: now };
  return isOver(next) || Math.abs(now - trial.checkedAt) >= MINUTE ? next : trial;
}

export function tierOf(isPro: boolean, trial: Trial | null): Tier {
  if (isPro) return { kind: 'pro' };
  if (!trial || isOver(trial)) return { kind: 'free' };
  return { kind: 'trial', endsAt: trial.startedAt + TRIAL_LENGTH };
}
