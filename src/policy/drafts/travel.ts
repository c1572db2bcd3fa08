import { z } from 'zod';
import { appIdSchema } from '../../model/app-id';
import type { Setup } from '../../model/setup';
import { dateOfDay, type LocalDay } from '../../model/time';
import { appsSilencedByTravel, type TravelPlan, travelLimitOf } from '../travel';
import { allowanceDraftOf, allowanceDraftSchema, readAllowance } from './limit';

const PROPOSED_MEGABYTES_A_DAY = '200';

export const travelDraftSchema = allowanceDraftSchema
  .extend({ silencedAppIds: z.array(appIdSchema), hasCap: z.boolean(), includesWifi: z.boolean() })
  .transform(
    ({ silencedAppIds, hasCap, includesWifi, ...allowance }, context): TravelPlan => ({
      silencedAppIds,
      includesWifi,
      cap: hasCap ? readAllowance(allowance, context) : null,
    }),
  );

export type TravelDraft = z.input<typeof travelDraftSchema>;

interface Proposal {
  appIds: string[];
  hasCap: boolean;
  today: LocalDay;
}

/** The travel setup that is on, or else the proposal. */
export function travelDraftOf(setup: Setup, { appIds, hasCap, today }: Proposal): TravelDraft {
  const { travel } = setup;
  const limit = travelLimitOf(setup);
  return {
    ...allowanceDraftOf(limit),
    // A month begins with the trip, so that data used at home does not count.
    ...(!limit && { amount: PROPOSED_MEGABYTES_A_DAY, resetDay: dateOfDay(today).getDate() }),
    silencedAppIds: [...new Set([...appsSilencedByTravel(setup), ...(travel ? [] : appIds)])],
    hasCap: travel ? limit !== undefined : hasCap,
    includesWifi: travel?.includesWifi ?? true,
  };
}
