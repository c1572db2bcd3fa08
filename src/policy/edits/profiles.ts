import { InputError } from '../../model/errors';
import type { Profile } from '../../model/setup';
import { profileNameOf, usesOfProfile } from '../profiles';
import { isBuiltInProfile } from '../tiers';
import { type Edit, withoutRecord, withRecord } from './edit';

export const saveProfile =
  (profile: Profile): Edit =>
  (setup) => ({ ...setup, profiles: withRecord(setup.profiles, profile) });

/** Its limits go with it: without their profile they would hold all the time. */
export const removeProfile =
  (id: string): Edit =>
  (setup) => {
    if (isBuiltInProfile(id)) throw new InputError(`${profileNameOf(setup, id)} is built in`);
    const uses = usesOfProfile(setup, id);
    return {
      ...setup,
      profiles: withoutRecord(setup.profiles, id),
      networks: setup.networks.map((network) =>
        network.profileId === id ? { ...network, profileId: null } : network,
      ),
      hotspotProfileId: uses.isForHotspots ? null : setup.hotspotProfileId,
      schedules: setup.schedules.filter((schedule) => !uses.schedules.includes(schedule)),
      limits: setup.limits.filter((limit) => !uses.limits.includes(limit)),
    };
  };
