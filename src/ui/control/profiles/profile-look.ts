import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import UserRound from 'lucide-react-native/icons/user-round';
import { activeProfileOf, nextSwitchOf } from '../../../app/control/profiles';
import { countOf, nameSome } from '../../../model/quantities';
import { DEFAULT_PROFILE_ID, type Profile, TRAVEL_PROFILE_ID } from '../../../model/setup';
import { groupsBlockedBy } from '../../../policy/groups';
import { networkLabelOf } from '../../../policy/networks';
import { appIdsWith, profileNameOf, profileOf } from '../../../policy/profiles';
import { hasPaidFeatures } from '../../../policy/tiers';
import { type FormatTime, useFormatTime } from '../../shell/times';
import type { Tone } from '../../theme';
import { facts } from '../../traffic/words';
import { type Situation, useSituation } from '../parts/situation';
import { comingTime } from '../parts/words';

export function profileLook(profile?: Pick<Profile, 'id' | 'lockdown'>): {
  icon: LucideIcon;
  tone: Tone;
} {
  if (profile?.id === DEFAULT_PROFILE_ID) return { icon: House, tone: 'blue' };
  if (profile?.id === TRAVEL_PROFILE_ID) return TRAVEL_LOOK;
  return profile?.lockdown ? { icon: Lock, tone: 'pink' } : { icon: UserRound, tone: 'indigo' };
}

export const TRAVEL_LOOK = { icon: Plane, tone: 'orange' } as const;

export function describeProfile({ setup, tier }: Situation, profile: Profile): string {
  const apps = appIdsWith(profile, profile.lockdown ? 'allow' : 'deny');
  const groups = nameSome(groupsBlockedBy(setup, profile).map(({ name }) => name));
  const summary = facts(
    profile.lockdown && `Lockdown, ${countOf(apps.length, 'app')} allowed`,
    !profile.lockdown && apps.length > 0 && `${countOf(apps.length, 'app')} denied`,
    groups && `${groups} ${hasPaidFeatures(tier) ? 'blocked' : 'paused'}`,
  );
  return summary || 'Every app may connect';
}

function whyActive(situation: Situation, formatTime: FormatTime): string {
  const { setup, findings, moment } = situation;
  const network = networkLabelOf(setup, findings.network.id);
  const next = nextSwitchOf(situation);
  const time = next && comingTime(next.moment, moment, formatTime);
  switch (activeProfileOf(situation).chosenBy) {
    case 'manualProfile':
      return 'Your choice, until the network changes';
    case 'travelProfile':
      return 'While the travel setup is on';
    case 'networkProfile':
      return `While you are on ${network}`;
    case 'hotspotProfile':
      return 'While you are on a hotspot';
    case 'scheduledProfile':
      return time ? `Scheduled until ${time}` : 'Scheduled for the whole week';
    default:
      return next
        ? `Until ${time}, when ${profileNameOf(setup, next.id)} starts`
        : 'No network or schedule asks for another';
  }
}

/** The active profile, and in words why it is on and until when. */
export function useActiveProfile() {
  const situation = useSituation();
  const formatTime = useFormatTime();
  const { id, chosenBy } = activeProfileOf(situation);
  return {
    id,
    isManual: chosenBy === 'manualProfile',
    title: `${profileNameOf(situation.setup, id)} profile is on`,
    why: whyActive(situation, formatTime),
    look: profileLook(profileOf(situation.setup, id)),
  };
}
