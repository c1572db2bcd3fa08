import type { Moment } from '../model/time';
import type { Endpoints } from './attempt';
import type { NetworkStay } from './filter-state';
import type { ListIndex } from './list-index';
import type { Conditions } from './snapshot';

/** What holds on the phone, whichever flow is asking. */
export interface Situation {
  moment: Moment;
  network: NetworkStay;
  profile: string | null;
  isExhausted(meterId: string): boolean;
}

export interface Facts extends Situation, Endpoints {
  appDomain: string | null;
  /** The host and every domain above it. */
  domains: readonly string[];
}

export type Test = (facts: Facts) => boolean;
export type Indexes = ReadonlyMap<string, ListIndex>;

function oneOf(values: readonly string[], fact: (facts: Facts) => string | null): Test {
  const set = new Set<string | null>(values);
  return (facts) => set.has(fact(facts));
}

function underOneOf(domains: readonly string[]): Test {
  const set = new Set(domains);
  return (facts) => facts.domains.some((domain) => set.has(domain));
}

function noneOf(tests: Test[]): Test {
  return (facts) => !tests.some((test) => test(facts));
}

type Given = Required<Conditions>;

const TESTS: { [Name in keyof Given]: (value: Given[Name], indexes: Indexes) => Test } = {
  apps: (apps) => oneOf(apps, (facts) => facts.appId),
  appDomains: (domains) => oneOf(domains, (facts) => facts.appDomain),
  hosts: underOneOf,
  index: (name, indexes) => (facts) => indexes.get(name)?.covers(facts.host ?? '') ?? false,
  ownDomain: () => (facts) => facts.appDomain !== null && facts.domains.includes(facts.appDomain),
  local: () => (facts) => facts.local,
  networks: (ids) => oneOf(ids, (facts) => facts.network.id),
  networkTypes: (types) => oneOf(types, (facts) => facts.network.type),
  joinedAt: (at) => (facts) => facts.network.joinedAt === at,
  minutes: (windows) => (facts) =>
    windows.some(
      ([from, to]) => from <= facts.moment.minuteOfWeek && facts.moment.minuteOfWeek < to,
    ),
  from: (at) => (facts) => facts.moment.at >= at,
  until: (at) => (facts) => facts.moment.at < at,
  profiles: (ids) => oneOf(ids, (facts) => facts.profile),
  exhausted: (meterId) => (facts) => facts.isExhausted(meterId),
  unless: (exceptions, indexes) => noneOf(exceptions.map((when) => testOf(when, indexes))),
};

const NAMES = Object.keys(TESTS) as (keyof Given)[];

export function testOf(when: Partial<Given>, indexes: Indexes): Test {
  const tests = NAMES.flatMap(<Name extends keyof Given>(name: Name) => {
    const value = when[name];
    return value === undefined ? [] : TESTS[name](value, indexes);
  });
  return (facts) => tests.every((test) => test(facts));
}
