import { z } from 'zod';
import { type Limit, limitSchema, type Setup } from '../../model/setup';
import { CAP_UNITS, readCap, type TypedCap, typedCapOf } from '../cap';
import { limitSubjectOf } from '../compile/limits';
import { newId } from '../edits/edit';
import { TRAVEL_LIMIT_ID } from '../travel';

const NO_CAP: TypedCap = { amount: '', unit: 'MB' };
const MISSING_TARGET = { app: 'Choose an app', network: 'Choose a network' };

/** How much and how often, as it is typed. The travel setup asks the same. */
export const allowanceDraftSchema = limitSchema.pick({ period: true }).extend({
  amount: z.string(),
  unit: z.enum(CAP_UNITS),
  resetDay: limitSchema.shape.resetDay.unwrap(),
});

export type AllowanceDraft = z.output<typeof allowanceDraftSchema>;

export const allowanceDraftOf = (limit?: Limit): AllowanceDraft => ({
  ...(limit ? typedCapOf(limit.capBytes) : NO_CAP),
  period: limit?.period ?? 'day',
  resetDay: limit?.resetDay ?? 1,
});

export function readAllowance(
  { period, resetDay, ...typed }: AllowanceDraft,
  context: z.RefinementCtx,
) {
  const cap = readCap(typed);
  if ('bytes' in cap) return { capBytes: cap.bytes, period, resetDay };
  context.addIssue({ code: 'custom', path: ['amount'], message: cap.problem });
  return z.NEVER;
}

export const limitDraftOf = (limit?: Limit) => ({
  id: limit?.id ?? newId(),
  scope: limit?.scope ?? 'app',
  targetId: limit?.targetId ?? null,
  profileId: limit?.profileId ?? null,
  ...allowanceDraftOf(limit),
});

const SAME_LIMIT_FIELDS = ['scope', 'targetId', 'period', 'profileId'] as const;

/** The travel setup's limit comes and goes, so it may stand beside one like it. */
const repeats = (limit: Limit, other: Limit) =>
  other.id !== limit.id &&
  ![limit.id, other.id].includes(TRAVEL_LIMIT_ID) &&
  SAME_LIMIT_FIELDS.every((field) => other[field] === limit[field]);

export const limitDraftSchema = (setup: Setup) =>
  limitSchema
    .pick({ id: true, scope: true, targetId: true, profileId: true })
    .extend(allowanceDraftSchema.shape)
    .transform(({ id, scope, targetId, profileId, ...allowance }, context): Limit => {
      const refuse = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      const limit = { id, scope, targetId, profileId, ...readAllowance(allowance, context) };
      if (scope !== 'device' && !targetId) refuse('targetId', MISSING_TARGET[scope]);
      if (setup.limits.some((other) => repeats(limit, other))) {
        refuse('period', `${limitSubjectOf(setup, limit)} already has a limit per ${limit.period}`);
      }
      return limit;
    });
