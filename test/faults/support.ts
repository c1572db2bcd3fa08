import { expect } from 'vitest';
import { readRules } from '../../dev/phone/rules-reader';
import { openApp } from '../../src/app/open-app';
import { doChores } from '../../src/app/upkeep';
import { readFilterState } from '../../src/filter/filter-state';
import { overview } from '../../src/history/queries/dashboard';
import { wholeScope } from '../../src/history/scope';
import { sum } from '../../src/model/quantities';
import { fromStep, withFaults } from '../support/faults';
import { storedFlows } from '../support/test-app';

/** A filter that restarted now would find rules, and every index that they name. */
async function expectWholeRules({ files }) {
  const { snapshot, indexes } = await readRules(files, null);
  const named = snapshot.verdicts.flat().flatMap(({ when }) => when.index ?? []);
  expect([snapshot.suffixIndex, ...named].filter((name) => !indexes.has(name))).toEqual([]);
}

export async function expectFilterOnCurrentRules({ ports, state }) {
  expect((await readFilterState(ports.files)).revision).toBe(state.rules.snapshot.revision);
  await expectWholeRules(ports);
}

/** The single connections, the totals and the Dashboard's copy of them all hold just these. */
export async function expectTraffic(app, domains: string[], bytes: number) {
  const { days } = app.state.dailyTotals;
  expect((await storedFlows(app)).map(({ domain }) => domain)).toEqual(domains);
  const totals = await overview(await app.history(), wholeScope());
  expect([totals.contacts, totals.bytes ?? 0]).toEqual([domains.length, bytes]);
  expect(sum(days.map(({ contacts }) => contacts))).toBe(domains.length);
}

/**
 * Runs `job` on a newly arranged phone once for each of its steps, with the fault striking there.
 * `check` gets the app after one round of upkeep: a restarted one, or the same with room again.
 */
export async function atEveryStep(fault, { arrange, job, check }) {
  let step = 0;
  for (let isDone = false; !isDone; step++) {
    const world = await arrange();
    const { ports, run } = withFaults(world.ports);
    const struck = await openApp(ports);
    const { wasStruck, isKilled } = await run(fromStep(step, fault), () => job(struck));
    try {
      await expectWholeRules(world.ports);
      const app = isKilled ? await openApp(world.ports) : struck;
      await doChores(app);
      await expectFilterOnCurrentRules(app);
      await check(app, world);
    } catch (error) {
      error.message = `After a ${fault} at step ${step}: ${error.message}`;
      throw error;
    }
    isDone = !wasStruck;
  }
  expect(step).toBeGreaterThan(2);
}
