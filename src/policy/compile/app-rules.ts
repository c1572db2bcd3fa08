import type { BlockRow, Conditions, VerdictRow } from '../../filter/snapshot';
import type { Profile, Setup } from '../../model/setup';
import { appIdsWith } from '../profiles';
import { ruleId } from '../rule-id';
import type { CompileFacts } from './facts';
import { allow, block, essentials, skip } from './rows';

export const appsWith = (profile: Profile, policy: 'allow' | 'deny'): Conditions => ({
  apps: appIdsWith(profile, policy),
});

export const allowlistRows = ({ allowlist }: Setup): VerdictRow[] =>
  allowlist.map((domain) => allow({ hosts: [domain] }, ruleId('allowlist', domain)));

export function appBlockRow(setup: Setup): BlockRow {
  const apps = setup.apps.filter((app) => app.internetBlocked).map(({ id }) => id);
  return block({ apps }, 'app', ruleId('appBlock'));
}

export function profileRows({ profiles }: Setup, { ownAppId }: CompileFacts): VerdictRow[] {
  const denials = profiles.map((profile) => {
    const when = { ...appsWith(profile, 'deny'), profiles: [profile.id] };
    return block(when, 'profile', ruleId('profileDeny', profile.id));
  });
  const lockdowns = profiles
    .filter(({ lockdown }) => lockdown)
    .map((profile) => {
      const when = { profiles: [profile.id], unless: [appsWith(profile, 'allow')] };
      return block(when, 'profile', ruleId('lockdown', profile.id));
    });
  return [...denials, ...essentials(ownAppId).map(skip), ...lockdowns];
}
