import fc from 'fast-check';
import { expect, test } from 'vitest';
import { periodStartOf } from '../../src/filter/meters';
import { BLOCK_REASONS } from '../../src/model/flow';
import { DAY, dateOfDay, momentOf } from '../../src/model/time';
import { parseSetup } from '../../src/policy/parse-setup';
import {
  APPS,
  arbitraryFacts,
  arbitrarySetup,
  HOSTS,
  instant,
  NETWORKS,
} from '../support/arbitraries';
import { rulesOf } from '../support/compiled';
import { CHAT, START } from '../support/test-app';
import { plainBlockReason, plainProfile } from './plain-policy';

const UTC = { now: () => START, utcOffset: () => 0 };

const arbitraryFlows = fc.array(
  fc.record({
    appId: fc.constantFrom(...APPS),
    host: fc.constantFrom(...HOSTS, null),
    local: fc.constantFrom(false, false, false, true, false),
    at: instant,
    network: fc
      .tuple(fc.constantFrom(...NETWORKS), fc.constantFrom(START, START + 1))
      .map(([network, joinedAt]) => ({ ...network, joinedAt })),
    exhausted: fc.subarray(['n0', 'n1', 'n2', 'n3'], { maxLength: 1 }),
  }),
  { minLength: 40, maxLength: 40 },
);

function factsUnder(rules, { at, network, exhausted, ...endpoints }) {
  const moment = momentOf(UTC, at);
  const { profile } = rules.activeProfile(moment, network);
  const isExhausted = (id) => exhausted.includes(id);
  return rules.factsOf(endpoints, { moment, network, profile, isExhausted });
}

test('compiled tables decide as the plainly stated blocking order and precedence do', () => {
  const seen = new Set();
  const property = fc.property(
    arbitrarySetup,
    arbitraryFacts,
    arbitraryFlows,
    (setup, facts, flows) => {
      const rules = rulesOf(setup, facts);
      for (const flow of flows) {
        const world = { setup, facts, ...flow };
        const compiled = factsUnder(rules, flow);
        const reason = rules.decide(compiled)?.reason ?? null;
        expect([compiled.profile, reason]).toEqual([
          plainProfile(world).id,
          plainBlockReason(world),
        ]);
        seen.add(reason);
      }
    },
  );
  fc.assert(property, { numRuns: 500, endOnFailure: true });
  expect(seen).toEqual(new Set([null, ...BLOCK_REASONS]));
});

test('an allowed flow that time or a cap could stop is watched', () => {
  let stoppable = 0;
  const property = fc.property(arbitrarySetup, arbitraryFlows, instant, (setup, flows, later) => {
    const rules = rulesOf(setup);
    for (const flow of flows) {
      const now = factsUnder(rules, { ...flow, exhausted: [] });
      const then = factsUnder(rules, { ...flow, at: later, exhausted: ['n0', 'n1', 'n2', 'n3'] });
      if (rules.decide(now)?.reason || !rules.decide(then)?.reason) continue;
      stoppable += 1;
      expect(rules.isWatched(now)).toBe(true);
    }
  });
  fc.assert(property, { endOnFailure: true });
  expect(stoppable).toBeGreaterThan(100);
});

test('without caps and schedules no flow is watched', () => {
  const rules = rulesOf(parseSetup({ version: 1 }));
  const network = { ...NETWORKS[0], joinedAt: START };
  const flow = {
    appId: CHAT,
    host: 'example.net',
    local: false,
    at: START,
    network,
    exhausted: [],
  };
  expect(rules.isWatched(factsUnder(rules, flow))).toBe(false);
});

test.each([
  ['day', 1, '2027-03-17', '2027-03-17'],
  ['week', 1, '2027-03-21', '2027-03-15'],
  ['week', 1, '2027-03-22', '2027-03-22'],
  ['month', 1, '2027-03-31', '2027-03-01'],
  ['month', 20, '2027-03-19', '2027-02-20'],
  ['month', 31, '2027-03-30', '2027-02-28'],
  ['month', 31, '2027-04-30', '2027-04-30'],
  ['month', 30, '2028-03-01', '2028-02-29'],
])(
  'a %s limit with reset day %i is on %s in the period from %s',
  (period, resetDay, date, start) => {
    const limits = [{ id: 'cap', scope: 'device', capBytes: 1, period, resetDay }];
    const [meter] = rulesOf(parseSetup({ version: 1, limits })).snapshot.meters;
    const periodStart = periodStartOf(meter, Date.parse(date) / DAY);
    expect(dateOfDay(periodStart).toISOString().slice(0, 10)).toBe(start);
  },
);

test('a learned domain does not free the Top 50 tracker beneath it', () => {
  const learnedNeeded = [{ appId: CHAT, domain: 'branch.io' }];
  const rules = rulesOf(parseSetup({ version: 1 }), { learnedNeeded });
  const flow = { appId: CHAT, at: START, network: NETWORKS[0], exhausted: [] };
  const ruleFor = (host) => rules.decide(factsUnder(rules, { ...flow, host })).rule;
  expect(['branch.io', 'cdn.branch.io'].map(ruleFor)).toEqual(['learned', 'list:top50']);
});
