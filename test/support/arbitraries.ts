// Setups with every kind of rule, over a world small enough that rules and flows keep meeting.
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../src/model/time';
import { LISTS } from '../../src/model/tracker-list';
import { parseSetup } from '../../src/policy/parse-setup';
import { OWN_APP } from './compiled';
import { CHAT, GAME, START } from './test-app';

export const APPS = [
  CHAT,
  GAME,
  OWN_APP,
  'uk.co.example.app',
  'com.burbn.instagram',
  'com.google.Maps',
  'com.google.chrome.ios',
  'com.apple.mDNSResponder',
];

export const HOSTS = [
  'example.net',
  'cdn.example.net',
  'a.cdn.example.net',
  'beacon.example.net',
  'metrics.example.com',
  'news.example',
  'api.example.co.uk',
  'other.co.uk',
  'graph.facebook.com',
  'static.fbcdn.net',
  'googleads.g.doubleclick.net',
  'www.gstatic.com',
  'www.google.com',
  'captive.apple.com',
];

export const NETWORKS = [
  { id: 'home', type: 'wifi' },
  { id: 'office', type: 'wifi' },
  { id: 'tether', type: 'hotspot' },
  { id: 'cellular', type: 'cellular' },
  { id: 'unnamed-wifi', type: 'wifi' },
];

const PROFILES = ['default', 'travel', 'work', 'evening', 'third'];
const GROUPS = ['news', 'play'];

const oneOf = (values) => fc.constantFrom(...values);
const someOf = (values, maxLength = 2) => fc.subarray([...values], { maxLength });
const rarely = fc.integer({ min: 0, max: 4 }).map((roll) => roll === 2);
const maybe = (arbitrary) => fc.oneof(fc.constant(null), fc.constant(null), arbitrary);
const record = (shape) => fc.record(shape, { noNullPrototype: true });
const few = (shape, selector = (item) => item) =>
  fc.uniqueArray(record(shape), { maxLength: 4, selector });
const numbered = (items) =>
  items.map((list) => list.map((item, at) => ({ id: `n${at}`, ...item })));
const each = (bases, shape) =>
  fc.tuple(...bases.map((base) => record(shape).map((rest) => ({ ...base, ...rest }))));
const named = (ids) => ids.map((id) => ({ id, name: id }));

const app = oneOf(APPS);
const host = oneOf(HOSTS);
const profile = oneOf(PROFILES);
const time = oneOf(['00:00', '06:00', '12:00', '12:30', '22:00']);

/** Within eight days of the start, on the half hour or a minute before it. */
export const instant = fc
  .tuple(fc.integer({ min: 0, max: (8 * DAY) / (HOUR / 2) }), fc.boolean())
  .map(([halfHours, isEarly]) => START + (halfHours * HOUR) / 2 - (isEarly ? MINUTE : 0));

const limit = fc.oneof(
  record({ scope: fc.constant('app'), targetId: app }),
  record({ scope: fc.constant('device') }),
  record({ scope: fc.constant('network'), targetId: oneOf(NETWORKS.map(({ id }) => id)) }),
);

const action = fc.oneof(
  record({ action: fc.constant('profile'), targetId: profile }),
  record({ action: fc.constant('silenceGroup'), targetId: oneOf(GROUPS) }),
);

const spreadAim = (list) => list.map(({ aim, ...rest }) => ({ ...aim, ...rest }));

export const arbitrarySetup = record({
  allowlist: fc.oneof(fc.constant([]), someOf(HOSTS, 1)),
  apps: few({ id: app, internetBlocked: rarely, isBrowser: maybe(fc.boolean()) }, ({ id }) => id),
  appDomainRules: numbered(
    few(
      { appId: oneOf([CHAT, GAME]), domain: host, blocked: fc.boolean() },
      (rule) => rule.appId + rule.domain,
    ),
  ),
  domainBlocks: numbered(
    few({ domain: host, scope: oneOf(['everywhere', 'mobileOnly']) }, ({ domain }) => domain),
  ),
  companyBlocks: few(
    { companyId: oneOf(['google', 'meta', 'gone']), sparesNeeded: fc.boolean() },
    ({ companyId }) => companyId,
  ),
  enabledLists: someOf(LISTS, 4),
  notNeeded: few({ appId: app, domain: host }),
  groups: each(named(GROUPS), { domains: someOf(HOSTS), appIds: someOf(APPS, 1) }),
  profiles: each(named(PROFILES), {
    appPolicy: fc.dictionary(app, oneOf(['allow', 'deny']), { maxKeys: 3, noNullPrototype: true }),
    lockdown: rarely,
    blockedGroupIds: someOf(GROUPS),
  }),
  networks: each(
    NETWORKS.map((network) => ({ ...network, label: network.id })),
    { profileId: maybe(profile), treatAsHotspot: rarely },
  ),
  hotspotProfileId: maybe(profile),
  limits: numbered(
    few({
      aim: limit,
      capBytes: oneOf([1_000, 2_000_000, 10_000_000]),
      period: oneOf(['day', 'week', 'month']),
      resetDay: oneOf([1, 3, 31]),
      profileId: maybe(profile),
    }).map(spreadAim),
  ),
  schedules: numbered(
    few({
      aim: action,
      days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      start: time,
      end: time,
      enabled: rarely.map((isOff) => !isOff),
    }).map(spreadAim),
  ),
  settings: record({ retentionDays: oneOf([2, 7, 90]) }),
}).map((setup) => parseSetup({ version: 1, ...setup }));

const span = { from: instant, until: instant };

/** What `compileFacts` leaves open. A manual choice is for the stay that began at the start. */
export const arbitraryFacts = record({
  tier: fc.oneof(
    fc.constant({ kind: 'pro' }),
    fc.constant({ kind: 'free' }),
    record({ kind: fc.constant('trial'), endsAt: instant }),
  ),
  overrides: record({
    manualProfile: maybe(record({ profileId: profile, joinedAt: fc.constant(START) })),
    pauses: fc.array(record({ appId: maybe(app), ...span }), { maxLength: 1 }),
    briefAllows: few({ appId: app, domain: host, ...span }),
  }),
  learnedNeeded: few({ appId: app, domain: host }),
});
