import { UNNAMED_NETWORKS } from '../../model/network';
import { type Limit, type Profile, type Setup, TRAVEL_PROFILE_ID } from '../../model/setup';
import { profileOf } from '../profiles';
import { appsSilencedByTravel, TRAVEL_LIMIT_ID, type TravelPlan } from '../travel';
import { type Edit, withoutRecord } from './edit';

type Policies = NonNullable<Setup['travel']>['replaced'];

const ON_CELLULAR_WHILE_TRAVELLING = {
  id: TRAVEL_LIMIT_ID,
  scope: 'network',
  targetId: UNNAMED_NETWORKS.cellular.id,
  profileId: TRAVEL_PROFILE_ID,
} as const satisfies Partial<Limit>;

const policiesOf = (setup: Setup) =>
  new Map(Object.entries(profileOf(setup, TRAVEL_PROFILE_ID)?.appPolicy ?? {}));

function profilesWith(setup: Setup, changes: Policies): Profile[] {
  const policies = policiesOf(setup);
  for (const { appId, policy } of changes) {
    if (policy) policies.set(appId, policy);
    else policies.delete(appId);
  }
  const appPolicy = Object.fromEntries(policies);
  return setup.profiles.map((profile) =>
    profile.id === TRAVEL_PROFILE_ID ? { ...profile, appPolicy } : profile,
  );
}

/** Puts back what the travel setup replaced, and leaves other edits made on the way. */
export const endTravel: Edit = (setup) => ({
  ...setup,
  travel: null,
  profiles: profilesWith(setup, setup.travel?.replaced ?? []),
  limits: withoutRecord(setup.limits, TRAVEL_LIMIT_ID),
});

/** A travel setup that is already on gives way to the new one. */
export const beginTravel =
  ({ silencedAppIds, cap, includesWifi }: TravelPlan): Edit =>
  (current) => {
    const setup = endTravel(current);
    const before = policiesOf(setup);
    const silenced = new Set(silencedAppIds);
    const changes: Policies = [...new Set([...silenced, ...appsSilencedByTravel(setup)])]
      .map((appId) => ({ appId, policy: silenced.has(appId) ? ('deny' as const) : null }))
      .filter(({ appId, policy }) => policy !== before.get(appId));
    const replaced = changes.map(({ appId }) => ({ appId, policy: before.get(appId) ?? null }));
    return {
      ...setup,
      travel: { includesWifi, replaced },
      profiles: profilesWith(setup, changes),
      limits: cap ? [...setup.limits, { ...ON_CELLULAR_WHILE_TRAVELLING, ...cap }] : setup.limits,
    };
  };
