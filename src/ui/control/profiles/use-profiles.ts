import { activateProfile, activeProfileOf } from '../../../app/control/profiles';
import { paidProfileIds } from '../../../policy/tiers';
import { useAttempt } from '../../shell/actions';
import { useApp } from '../../shell/app-context';
import { usePaid } from '../../shell/paid';
import { useSituation } from '../parts/situation';
import { describeProfile, profileLook } from './profile-look';

/** Every profile as lists and pickers show it. */
export function useProfiles() {
  const app = useApp();
  const attempt = useAttempt();
  const situation = useSituation();
  const { isUnlocked, offerUpgrade } = usePaid('profiles');
  const activeId = activeProfileOf(situation).id;
  const paidIds = paidProfileIds(situation.setup);
  return situation.setup.profiles.map((profile) => {
    const { id, name } = profile;
    const isPaused = !isUnlocked && paidIds.has(id);
    return {
      id,
      name,
      isPaused,
      isActive: id === activeId,
      summary: describeProfile(situation, profile),
      look: profileLook(profile),
      activate: isPaused ? offerUpgrade : () => attempt(() => activateProfile(app, id)),
    };
  });
}

export type ShownProfile = ReturnType<typeof useProfiles>[number];
