// The policy said plainly, one decision at a time, as a yardstick for the compiler.
import { BROWSER_IDS } from '../../src/catalog/apps';
import { lookUp } from '../../src/catalog/companies';
import { isFirstParty } from '../../src/catalog/first-party';
import { breaksApps, canBecomeNeeded, SYSTEM_SERVICES } from '../../src/catalog/needed';
import { fullList, TOP_50 } from '../../src/catalog/trackers';
import { COMMUNITY_DOMAINS, OWN_APP } from '../support/compiled';

const LIST_DOMAINS = { top50: TOP_50, full: fullList(), ...COMMUNITY_DOMAINS };

const isUnder = (host, domain) => `.${host}`.endsWith(`.${domain}`);
const isPaidFor = ({ facts: { tier }, at }) => tier.kind === 'pro' || at < tier.endsAt;
const isRunning = ({ from, until }, at) => from <= at && at < until;

/** When the schedule's current window began, or null outside its windows. The zone is UTC. */
function windowStart({ days, start, end, enabled }, at) {
  for (const daysAgo of enabled ? [0, 1] : []) {
    const date = new Date(at - daysAgo * 86_400_000);
    const on = (time) => Date.parse(`${date.toISOString().slice(0, 10)}T${time}Z`);
    const window = { from: on(start), until: on(end) + (end <= start ? 86_400_000 : 0) };
    if (days.includes(date.getUTCDay()) && isRunning(window, at)) return window.from;
  }
  return null;
}

function runningSchedules(world, action) {
  return (isPaidFor(world) ? world.setup.schedules : [])
    .map((schedule) => ({ ...schedule, began: windowStart(schedule, world.at) }))
    .filter((schedule) => schedule.action === action && schedule.began !== null)
    .sort((a, b) => b.began - a.began)
    .map(({ targetId }) => targetId);
}

const knownNetwork = ({ setup, network }) => setup.networks.find(({ id }) => id === network.id);
const isOnHotspot = (world) =>
  world.network.type === 'hotspot' || knownNetwork(world).treatAsHotspot;

export function plainProfile(world) {
  const { setup, facts, network } = world;
  const manual = facts.overrides.manualProfile;
  const chosen = [
    manual?.joinedAt === network.joinedAt && manual.profileId,
    knownNetwork(world).profileId,
    isOnHotspot(world) && setup.hotspotProfileId,
    ...runningSchedules(world, 'profile'),
    'default',
  ].find((id) => id && (id !== 'third' || isPaidFor(world)));
  return setup.profiles.find(({ id }) => id === chosen);
}

const isEssential = ({ appId, host, local }) =>
  local ||
  appId === OWN_APP ||
  SYSTEM_SERVICES.some(
    ({ appIds, domains }) =>
      appIds.includes(appId) || domains.some((domain) => isUnder(host, domain)),
  );

function isNeeded({ setup, facts, appId, host }) {
  const isBrowser =
    setup.apps.find(({ id }) => id === appId)?.isBrowser ?? BROWSER_IDS.includes(appId);
  const wasUndone = ({ domain }) =>
    setup.notNeeded.some(
      (undone) =>
        undone.appId === appId && isUnder(undone.domain, domain) && isUnder(host, undone.domain),
    );
  const wasLearned = facts.learnedNeeded.some(
    (learned) => learned.appId === appId && isUnder(host, learned.domain) && !wasUndone(learned),
  );
  return (
    !isBrowser &&
    (isFirstParty(appId, host) || breaksApps(host) || (wasLearned && canBecomeNeeded(host)))
  );
}

function appRule({ setup, facts, appId, host, at }) {
  const applies = (rule) => rule.appId === appId && isUnder(host, rule.domain);
  if (facts.overrides.briefAllows.some((rule) => applies(rule) && isRunning(rule, at))) {
    return { blocked: false };
  }
  return setup.appDomainRules.filter(applies).sort((a, b) => b.domain.length - a.domain.length)[0];
}

function isDeniedByProfile(world) {
  const { appPolicy, lockdown } = plainProfile(world);
  const policy = appPolicy[world.appId];
  return policy === 'deny' || (lockdown && policy !== 'allow' && !isEssential(world));
}

const isOverLimit = (world) =>
  world.setup.limits
    .filter(({ id }) => world.exhausted.includes(id) && !world.local)
    .filter(({ profileId }) => profileId === null || profileId === plainProfile(world).id)
    .some(({ scope, targetId }) => {
      if (scope === 'app') return targetId === world.appId;
      const isHere = scope === 'device' || (targetId === world.network.id && isPaidFor(world));
      return isHere && !isEssential(world);
    });

function isBlockedByDomain(world) {
  const { setup, host, network } = world;
  if (host === null) return false;
  const isMobile = network.type === 'cellular' || isOnHotspot(world);
  return (
    appRule(world)?.blocked ??
    (setup.domainBlocks.some(
      ({ domain, scope }) => isUnder(host, domain) && (scope === 'everywhere' || isMobile),
    ) ||
      setup.companyBlocks.some(
        ({ companyId, sparesNeeded }) =>
          lookUp(host)?.company.id === companyId && !(sparesNeeded && isNeeded(world)),
      ))
  );
}

function isInBlockedGroup(world) {
  if (!isPaidFor(world)) return false;
  const blocked = [
    ...plainProfile(world).blockedGroupIds,
    ...runningSchedules(world, 'silenceGroup'),
  ];
  return world.setup.groups
    .filter(({ id }) => blocked.includes(id))
    .some(
      ({ domains, appIds }) =>
        appIds.includes(world.appId) || domains.some((domain) => isUnder(world.host, domain)),
    );
}

function isBlockedByList(world) {
  const { setup, facts, appId, host, at } = world;
  const isListed = setup.enabledLists
    .filter((id) => id === 'top50' || isPaidFor(world))
    .some((id) => LIST_DOMAINS[id].some((domain) => isUnder(host, domain)));
  const isPaused = facts.overrides.pauses.some(
    (pause) => (pause.appId ?? appId) === appId && isRunning(pause, at),
  );
  return isListed && !isPaused && !appRule(world) && !isNeeded(world);
}

const BLOCKING_ORDER = {
  app: ({ setup, appId }) => setup.apps.some((app) => app.id === appId && app.internetBlocked),
  profile: isDeniedByProfile,
  limit: isOverLimit,
  domain: isBlockedByDomain,
  group: isInBlockedGroup,
  tracker: isBlockedByList,
};

export function plainBlockReason(world) {
  if (world.setup.allowlist.some((domain) => isUnder(world.host, domain))) return null;
  return Object.keys(BLOCKING_ORDER).find((reason) => BLOCKING_ORDER[reason](world)) ?? null;
}
