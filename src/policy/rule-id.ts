/** The kinds of rule that decide a flow or the active profile, each with what its key holds. */
export const RULE_KINDS = [
  'allowlist', // the domain
  'appBlock',
  'profileDeny', // the profile's id
  'lockdown', // the profile's id
  'limit', // the limit's id
  'appDomainBlock', // the domain
  'appDomainAllow', // the domain
  'briefAllow', // the domain
  'domainBlock', // the domain
  'mobileBlock', // the domain
  'companyBlock', // the company's id
  'profileGroup', // the group's id
  'silencedGroup', // the group's id
  'pause',
  'firstParty',
  'breaksApps',
  'learned',
  'list', // the list's id
  'manualProfile',
  'networkProfile', // the network's id
  'hotspotProfile',
  'travelProfile',
  'scheduledProfile', // the schedule's id
  'defaultProfile',
] as const;

export type RuleKind = (typeof RULE_KINDS)[number];

/** History stores these ids. They describe themselves, so they outlive the rule. */
export const ruleId = (kind: RuleKind, key = ''): string => (key ? `${kind}:${key}` : kind);

export function parseRuleId(id: string): { kind: RuleKind; key: string } | null {
  const [name] = id.split(':', 1);
  const kind = RULE_KINDS.find((known) => known === name);
  return kind ? { kind, key: id.slice(kind.length + 1) } : null;
}
