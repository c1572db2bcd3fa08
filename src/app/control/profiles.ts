import { DEFAULT_PROFILE_ID } from '../../model/setup';
import { MINUTE, type Moment } from '../../model/time';
import type { Overrides } from '../../policy/overrides';
import { profileNameOf } from '../../policy/profiles';
import { parseRuleId, type RuleKind } from '../../policy/rule-id';
import { minutesLater, minutesToEdges } from '../../policy/week';
import type { App } from '../app';
import { followPhone } from '../catch-up';
import type { AppState } from '../state';

type Situation = Pick<AppState, 'rules' | 'moment' | 'findings'>;

export interface ActiveProfile {
  id: string;
  chosenBy: RuleKind;
}

export function activeProfileOf({ rules, moment, findings }: Situation): ActiveProfile {
  const row = rules.activeProfile(moment, findings.network);
  return {
    id: row?.profile ?? DEFAULT_PROFILE_ID,
    chosenBy: parseRuleId(row?.rule ?? '')?.kind ?? 'defaultProfile',
  };
}

/** The switch that time alone brings next, if the phone stays on its network. */
export function nextSwitchOf(situation: Situation): { id: string; moment: Moment } | undefined {
  const { rules, moment: now } = situation;
  const waits = rules.snapshot.profiles.flatMap(({ when: { minutes = [], until = 0 } }) => [
    ...minutesToEdges(now, minutes.flat()),
    ...(until > now.at ? [Math.ceil((until - now.at) / MINUTE)] : []),
  ]);
  const active = activeProfileOf(situation);
  for (const wait of new Set(waits.sort((a, b) => a - b))) {
    const moment = minutesLater(now, wait);
    const { id } = activeProfileOf({ ...situation, moment });
    if (id !== active.id) return { id, moment };
  }
  return undefined;
}

const setManualProfile = (app: App, manualProfile: Overrides['manualProfile']) =>
  app.changeInstall({ overrides: { ...app.state.install.overrides, manualProfile } });

/** Holds until the network changes. The filter announces every switch but this one. */
export async function activateProfile(app: App, profileId: string): Promise<void> {
  await followPhone(app);
  const before = activeProfileOf(app.state).id;
  await setManualProfile(app, { profileId, joinedAt: app.state.findings.network.joinedAt });
  if (before === profileId || activeProfileOf(app.state).id !== profileId) return;
  await app.ports.notifications.post({
    title: `${profileNameOf(app.state.setup, profileId)} profile is on`,
    body: 'You chose it. It stays on until the network changes.',
  });
}

export const returnToAutomatic = (app: App): Promise<void> => setManualProfile(app, null);
