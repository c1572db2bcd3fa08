import { deepStrictEqual } from 'node:assert';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readFilterState, readLedger } from '../../../src/filter/filter-state';
import { listSegments, segmentPath } from '../../../src/filter/shared-files';
import { decodeText } from '../../../src/model/text';
import { parseRuleId, RULE_KINDS } from '../../../src/policy/rule-id';
import { scenario } from './scenarios';
import { startTwinFilters } from './twin-filters';

/** All that the app would read from the filter. */
async function activityIn(files) {
  const state = await readFilterState(files);
  const lines = [];
  for (const segment of await listSegments(files)) {
    if (segment.wipeCount !== state.wipeCount) continue;
    const text = decodeText(await files.read(segmentPath(segment)));
    lines.push(...text.trimEnd().split('\n').map(JSON.parse));
  }
  const ledger = (await readLedger(files, state.wipeCount)).flatMap(({ day, entries }) =>
    entries.map(({ appId, networkId, bytes }) => `${day} ${appId} ${networkId} ${bytes}`),
  );
  return { state, lines: lines.sort((a, b) => a.day - b.day), ledger: ledger.sort() };
}

test('Swift and TypeScript agree on 100,000 events: verdicts, notifications, log, ledger, state', async () => {
  const seen = { events: 0, notices: 0, cuts: 0, ruleKinds: new Set() };
  for (const { setup, episodes } of fc.sample(fc.noBias(scenario), 230)) {
    const twins = await startTwinFilters(setup);
    for (const episode of episodes) {
      const { expected, actual } = await twins.play(episode);
      deepStrictEqual(actual, expected);
      const activity = await activityIn(twins.files);
      deepStrictEqual(await activityIn(twins.swiftFiles), activity);

      seen.events += actual.filter(({ step }) => !step.event.wake).length;
      seen.notices += actual.flatMap(({ notices }) => notices).length;
      seen.cuts += actual.filter(
        ({ step, verdict }) => step.event.data && verdict === 'block',
      ).length;
      for (const { rule } of activity.lines) if (rule) seen.ruleKinds.add(parseRuleId(rule).kind);
    }
    twins.stop();
  }
  expect(seen.events).toBeGreaterThan(100_000);
  expect(Math.min(seen.notices, seen.cuts)).toBeGreaterThan(1000);
  expect(seen.ruleKinds).toEqual(new Set(RULE_KINDS.filter((kind) => !kind.endsWith('Profile'))));
});
