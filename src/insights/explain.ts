import { companyById } from '../catalog/companies';
import { formatBytes } from '../model/quantities';
import type { Setup } from '../model/setup';
import { LIST_NAMES, LISTS } from '../model/tracker-list';
import { appNameOf, appSettingsOf } from '../policy/apps';
import { limitSubjectOf } from '../policy/compile/limits';
import { parseRuleId, type RuleKind } from '../policy/rule-id';

export interface Explanation {
  /** A few words, for a row. */
  label: string;
  sentence: string;
  /** The rule has since been deleted or turned off. */
  isGone?: boolean;
}

interface Case {
  setup: Setup;
  appId: string;
  appName: string;
  key: string;
}

type Explainer = (of: Case) => Explanation;

const NO_RULE: Explanation = { label: 'No rule', sentence: 'No rule or tracker list covers it.' };

const UNKNOWN_RULE: Explanation = {
  label: 'Unknown rule',
  sentence: 'The filter did not record which rule decided it.',
};

const always = (label: string, sentence: string) => () => ({ label, sentence });

function ofRecord(
  noun: 'profile' | 'group',
  say: (subject: string, appName: string) => string,
): Explainer {
  return ({ setup, key, appName }) => {
    const record = setup[`${noun}s`].find(({ id }) => id === key);
    return {
      label: `${record?.name ?? 'Deleted'} ${noun}`,
      sentence: record
        ? say(`${noun} “${record.name}”`, appName)
        : `One of your ${noun}s blocked it.`,
      isGone: !record,
    };
  };
}

function ofAppDomain(blocked: boolean): Explainer {
  return ({ setup, key, appId, appName }) => ({
    label: 'Your rule for this app',
    sentence: `You ${blocked ? 'blocked' : 'allowed'} ${key} for ${appName}.`,
    isGone: !setup.appDomainRules.some(
      (rule) => rule.appId === appId && rule.domain === key && rule.blocked === blocked,
    ),
  });
}

function ofDomainBlock(where: string): Explainer {
  return ({ setup, key }) => ({
    label: 'Your domain block',
    sentence: `You blocked ${key} ${where}.`,
    isGone: !setup.domainBlocks.some(({ domain }) => domain === key),
  });
}

function ofLimit({ setup, key }: Case): Explanation {
  const label = 'Data limit';
  const limit = setup.limits.find(({ id }) => id === key);
  if (!limit) return { label, sentence: 'A data limit was reached.', isGone: true };
  const cap = `${formatBytes(limit.capBytes)} a ${limit.period}`;
  return { label, sentence: `${limitSubjectOf(setup, limit)} reached its limit of ${cap}.` };
}

function ofCompany({ setup, key }: Case): Explanation {
  return {
    label: 'Your company block',
    sentence: `You blocked all of ${companyById(key)?.name ?? 'its company'}.`,
    isGone: !setup.companyBlocks.some(({ companyId }) => companyId === key),
  };
}

function ofList({ setup, key }: Case): Explanation {
  const list = LISTS.find((id) => id === key);
  if (!list) return UNKNOWN_RULE;
  return {
    label: LIST_NAMES[list],
    sentence: `It is on the tracker list “${LIST_NAMES[list]}”.`,
    isGone: !setup.enabledLists.includes(list),
  };
}

/** The other kinds choose a profile, and never decide a connection. */
const EXPLAINERS: Partial<Record<RuleKind, Explainer>> = {
  allowlist: ({ setup, key }) => ({
    label: 'Allowlist',
    sentence: `${key} is on your allowlist, which beats every block.`,
    isGone: !setup.allowlist.includes(key),
  }),
  appBlock: ({ setup, appId, appName }) => ({
    label: 'Internet off',
    sentence: `You turned Internet off for ${appName}.`,
    isGone: !appSettingsOf(setup, appId).internetBlocked,
  }),
  profileDeny: ofRecord('profile', (profile, app) => `The ${profile} keeps ${app} offline.`),
  lockdown: ofRecord('profile', (profile) => `The ${profile} lets only chosen apps connect.`),
  limit: ofLimit,
  appDomainBlock: ofAppDomain(true),
  appDomainAllow: ofAppDomain(false),
  briefAllow: ({ key, appName }) => ({
    label: 'Being tried',
    sentence: `You allowed ${key} for a while, to see whether that fixes ${appName}.`,
  }),
  domainBlock: ofDomainBlock('for all apps'),
  mobileBlock: ofDomainBlock('on mobile networks'),
  companyBlock: ofCompany,
  profileGroup: ofRecord('group', (group) => `The active profile blocks the ${group}.`),
  silencedGroup: ofRecord('group', (group) => `A schedule silences the ${group}.`),
  pause: always('Paused', 'You paused tracker blocking.'),
  firstParty: always('Needed', 'It belongs to the app’s own maker, so no tracker list blocks it.'),
  breaksApps: always('Needed', 'Blocking it is known to break apps, so no tracker list does.'),
  learned: always('Needed', 'The app could not go on without it, so no tracker list blocks it.'),
  list: ofList,
};

export interface Verdict {
  blocked: boolean;
  /** The id of the rule that decided, if one did. */
  rule: string | null;
}

/** Says in plain words why a connection of this app was allowed or blocked. */
export function explain(setup: Setup, appId: string, { blocked, rule }: Verdict): Explanation {
  if (rule === null && !blocked) return NO_RULE;
  const parsed = parseRuleId(rule ?? '');
  const explainer = parsed && EXPLAINERS[parsed.kind];
  if (!explainer) return UNKNOWN_RULE;
  return explainer({ setup, appId, appName: appNameOf(setup, appId), key: parsed.key });
}
