import { READY_MADE_GROUPS } from '../catalog/services';
import { normaliseAppId } from '../model/app-id';
import { InputError, parseInput } from '../model/errors';
import { UNNAMED_NETWORKS } from '../model/network';
import {
  DEFAULT_PROFILE_ID,
  type Limit,
  type Network,
  profileSchema,
  type Setup,
  setupSchema,
  TRAVEL_PROFILE_ID,
} from '../model/setup';

const BUILT_IN_PROFILES = [
  profileSchema.parse({ id: DEFAULT_PROFILE_ID, name: 'Default' }),
  profileSchema.parse({ id: TRAVEL_PROFILE_ID, name: 'Travel' }),
];

const CELLULAR: Network = {
  ...UNNAMED_NETWORKS.cellular,
  type: 'cellular',
  treatAsHotspot: false,
  profileId: null,
};

const withMissing = <Item extends { id: string }>(builtIn: Item[], items: Item[]): Item[] => [
  ...builtIn.filter(({ id }) => !items.some((item) => item.id === id)),
  ...items,
];

/** The schema cannot tell that a limit's target is an app, whose id has one spelling in rules. */
const withNormalisedApp = (limit: Limit): Limit =>
  limit.scope === 'app' && limit.targetId
    ? { ...limit, targetId: normaliseAppId(limit.targetId.trim()) }
    : limit;

function refuseRepeats(field: keyof Setup, keys: string[]): void {
  const seen = new Set<string>();
  for (const key of keys) {
    if (seen.has(key)) throw new InputError(`${field}: ${key} stands there twice`);
    seen.add(key);
  }
}

function checkRepeats(setup: Setup): void {
  for (const field of ['apps', 'groups', 'profiles', 'networks', 'limits', 'schedules'] as const) {
    refuseRepeats(
      field,
      setup[field].map(({ id }) => id),
    );
  }
  refuseRepeats(
    'domainBlocks',
    setup.domainBlocks.map(({ domain }) => domain),
  );
  refuseRepeats(
    'companyBlocks',
    setup.companyBlocks.map(({ companyId }) => companyId),
  );
  refuseRepeats(
    'appDomainRules',
    setup.appDomainRules.map(({ appId, domain }) => `${domain} for ${appId}`),
  );
}

function checkReferences(setup: Setup): void {
  const refuseDangling = (target: 'profiles' | 'groups', ids: (string | null)[]) => {
    const known = new Set(setup[target].map(({ id }) => id));
    const missing = ids.find((id) => id !== null && !known.has(id));
    if (missing) throw new InputError(`${target}: ${missing} is used but not defined`);
  };
  const scheduled = (action: string) =>
    setup.schedules.flatMap((schedule) => (schedule.action === action ? schedule.targetId : []));
  refuseDangling('profiles', [
    setup.hotspotProfileId,
    ...[...setup.networks, ...setup.limits].map(({ profileId }) => profileId),
    ...scheduled('profile'),
  ]);
  refuseDangling('groups', [
    ...setup.profiles.flatMap(({ blockedGroupIds }) => blockedGroupIds),
    ...scheduled('silenceGroup'),
  ]);
  const aimless = setup.limits.find(({ scope, targetId }) => scope !== 'device' && !targetId);
  if (aimless) throw new InputError(`limits: ${aimless.id} names no ${aimless.scope}`);
}

/** A whole and consistent setup, with the built-in records added. Throws an `InputError`. */
export function parseSetup(value: unknown): Setup {
  const parsed = parseInput(setupSchema, value);
  const namesGroups = typeof value === 'object' && value !== null && 'groups' in value;
  const setup: Setup = {
    ...parsed,
    allowlist: [...new Set(parsed.allowlist)],
    groups: namesGroups ? parsed.groups : [...READY_MADE_GROUPS],
    profiles: withMissing(BUILT_IN_PROFILES, parsed.profiles),
    networks: withMissing([CELLULAR], parsed.networks),
    limits: parsed.limits.map(withNormalisedApp),
  };
  checkRepeats(setup);
  checkReferences(setup);
  return setup;
}

export const initialSetup = (): Setup => parseSetup({ version: 1 });

/** Refuses an edit that would not load again. Only the fields that it replaced are parsed. */
export function checkEdit(before: Setup, after: Setup): void {
  const previous = new Map(Object.entries(before));
  const replaced = Object.entries(after).filter(([field, value]) => previous.get(field) !== value);
  parseInput(setupSchema, { version: after.version, ...Object.fromEntries(replaced) });
  checkRepeats(after);
  checkReferences(after);
}
