import type { Profile, Setup } from '../model/setup';

export const profileOf = ({ profiles }: Setup, id: string | null | undefined) =>
  profiles.find((profile) => profile.id === id);

export const profileNameOf = (setup: Setup, id: string): string =>
  profileOf(setup, id)?.name ?? 'A deleted profile';

export const appIdsWith = ({ appPolicy }: Profile, policy: 'allow' | 'deny'): string[] =>
  Object.keys(appPolicy).filter((appId) => appPolicy[appId] === policy);

export const blocksNothing = (setup: Setup, profile: Profile): boolean =>
  !profile.lockdown &&
  appIdsWith(profile, 'deny').length === 0 &&
  profile.blockedGroupIds.length === 0 &&
  usesOfProfile(setup, profile.id).limits.length === 0;

/** All that names the profile. */
export const usesOfProfile = (setup: Setup, id: string) => ({
  networks: setup.networks.filter(({ profileId }) => profileId === id),
  isForHotspots: setup.hotspotProfileId === id,
  schedules: setup.schedules.filter(
    ({ action, targetId }) => action === 'profile' && targetId === id,
  ),
  limits: setup.limits.filter(({ profileId }) => profileId === id),
});
