import { type Limit, type Setup, TRAVEL_PROFILE_ID } from '../model/setup';
import { isMobile } from './networks';
import { appIdsWith, profileOf } from './profiles';

export const TRAVEL_LIMIT_ID = 'travel';

/** What the traveller chooses. */
export interface TravelPlan {
  silencedAppIds: string[];
  cap: Pick<Limit, 'capBytes' | 'period' | 'resetDay'> | null;
  includesWifi: boolean;
}

export const travelLimitOf = ({ limits }: Setup) => limits.find(({ id }) => id === TRAVEL_LIMIT_ID);

export function appsSilencedByTravel(setup: Setup): string[] {
  const profile = profileOf(setup, TRAVEL_PROFILE_ID);
  return profile ? appIdsWith(profile, 'deny') : [];
}

/** The profiles of mobile networks, which rest while the travel setup is on. */
export function profilesSetAsideByTravel(setup: Setup) {
  const assigned = setup.networks.filter(isMobile).map(({ profileId }) => profileId);
  const ids = new Set([...assigned, setup.hotspotProfileId]);
  return setup.profiles.filter(({ id }) => id !== TRAVEL_PROFILE_ID && ids.has(id));
}
