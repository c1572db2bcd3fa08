import type { Conditions, ProfileRow } from '../../filter/snapshot';
import { DEFAULT_PROFILE_ID, type Setup, TRAVEL_PROFILE_ID } from '../../model/setup';
import { ruleId } from '../rule-id';
import { enabledSchedules, windowsOf } from '../schedules';
import { paidProfileIds } from '../tiers';
import { type CompileFacts, paid, paidIf } from './facts';
import { hotspotsAnd } from './rows';

interface Choice {
  when: Conditions;
  profile: string;
  rule: string;
  /** For the notification. The app itself announces a manual choice. */
  because?: string;
}

function byHand({ overrides: { manualProfile } }: CompileFacts): Choice[] {
  if (!manualProfile) return [];
  const { profileId, joinedAt } = manualProfile;
  return [{ when: { joinedAt }, profile: profileId, rule: ruleId('manualProfile') }];
}

function byNetwork(setup: Setup): Choice[] {
  return setup.networks.flatMap(({ id, label, profileId: profile }) => {
    if (profile === null) return [];
    const rule = ruleId('networkProfile', id);
    return { when: { networks: [id] }, profile, rule, because: `You are on ${label}.` };
  });
}

function onHotspots(setup: Setup): Choice[] {
  const profile = setup.hotspotProfileId;
  if (profile === null) return [];
  const because = 'You are on a hotspot.';
  return hotspotsAnd([], setup).map((when) => ({
    when,
    profile,
    rule: ruleId('hotspotProfile'),
    because,
  }));
}

const travelling = (when: Conditions): Choice => ({
  when,
  profile: TRAVEL_PROFILE_ID,
  rule: ruleId('travelProfile'),
  because: 'The travel setup is on.',
});

function bySchedule(setup: Setup): Choice[] {
  return enabledSchedules(setup.schedules, 'profile')
    .flatMap((schedule) => windowsOf(schedule).map((window) => ({ ...window, schedule })))
    .sort((a, b) => b.startedAt - a.startedAt)
    .map(({ from, to, schedule }) => ({
      when: { minutes: [[from, to]] },
      profile: schedule.targetId,
      rule: ruleId('scheduledProfile', schedule.id),
      because: `As scheduled, until ${schedule.end}.`,
    }));
}

const BY_DEFAULT: Choice = {
  when: {},
  profile: DEFAULT_PROFILE_ID,
  rule: ruleId('defaultProfile'),
  because: 'No network or schedule asks for another.',
};

/**
 * Profile precedence: a manual choice, the network, a schedule, the default. The travel setup stands
 * in for the assignments of mobile networks, and for those that other networks lack.
 */
export function profileChoice(setup: Setup, facts: CompileFacts): ProfileRow[] {
  const names = new Map(setup.profiles.map(({ id, name }) => [id, name]));
  const paidProfiles = paidProfileIds(setup);
  return [
    ...byHand(facts).filter(({ profile }) => names.has(profile)),
    ...(setup.travel ? hotspotsAnd(['cellular'], setup).map(travelling) : []),
    ...byNetwork(setup),
    ...onHotspots(setup),
    ...(setup.travel?.includesWifi ? [travelling({})] : []),
    ...paid(facts, bySchedule(setup)),
    BY_DEFAULT,
  ].flatMap(({ because, ...choice }) => {
    const title = `${names.get(choice.profile)} profile is on`;
    const row: ProfileRow = because ? { ...choice, notice: { title, body: because } } : choice;
    return paidIf(paidProfiles.has(row.profile), facts, [row]);
  });
}
