import { memoryFiles } from '../../../dev/phone/memory-storage';
import { SimulatedFilter } from '../../../dev/phone/simulated-filter';
import { readFilterState } from '../../../src/filter/filter-state';
import { compile } from '../../../src/policy/compile/compile';
import { compileFacts } from '../../support/compiled';
import { startSwiftFilter, withIndexes, writeSnapshot } from './swift-filter';

/** Each plays one event on the TypeScript filter, and notes the same steps for the Swift one. */
const EVENTS = {
  open({ providers, note, flows, nextId }, { appId, host, ip }) {
    const attempt = { id: nextId(), appId, host, ip };
    const verdict = providers.open(attempt);
    flows.unshift({ attempt, verdict, bytesIn: 0, bytesOut: 0 });
    note({ open: { attempt } }, verdict);
  },

  data({ providers, note, flows }, { flow: pick, bytes, isInbound }) {
    const allowed = flows.filter(({ verdict }) => verdict !== 'block');
    const flow = allowed[pick % allowed.length];
    if (!flow) return;
    const direction = isInbound ? 'bytesIn' : 'bytesOut';
    flow[direction] += bytes;
    const verdict = providers.data(flow.attempt, flow.bytesIn + flow.bytesOut);
    note({ data: { id: flow.attempt.id, isInbound, total: flow[direction] } }, verdict);
  },

  close({ providers, note, flows }, { flow: pick, bytes }) {
    if (flows.length === 0) return;
    const [{ attempt, verdict, bytesOut, ...flow }] = flows.splice(pick % flows.length, 1);
    const bytesIn = verdict === 'block' ? 0 : flow.bytesIn + bytes;
    providers.close(attempt, bytesIn, bytesOut);
    note({ close: { attempt, bytesIn, bytesOut } });
    // On a phone, only the bytes of watched flows count before the state has been written.
    if (verdict === 'allow') note({ wake: {} });
  },

  path({ providers, note, nextId }, { path }) {
    if (providers.isOn(path)) return;
    providers.changePath(path);
    note({ path: { path: { ...path, marks: [nextId()] } } });
  },

  wait({ providers, note, time }, { time: passed }) {
    time.at += passed;
    providers.tick();
    note({ wake: {} });
  },
};

/** The TypeScript filter and the Swift one, each over its own folder. */
export async function startTwinFilters(firstSetup) {
  const swift = await startSwiftFilter();
  const files = await withIndexes(memoryFiles());
  const time = { at: 0, utcOffset: 0 };
  const notices = [];
  const clock = { now: () => time.at, utcOffset: () => time.utcOffset };
  const filter = new SimulatedFilter(files, clock, (notice) => notices.push(notice));
  const flows = [];
  let setup = firstSetup;
  let wipeCount = 0;
  let ids = 0;
  const nextId = () => `${ids++}`;

  async function publish({ facts, wifiId, ...episode }) {
    setup = episode.setup ?? setup;
    wipeCount += Number(episode.isWiped);
    const joinedAt = (await readFilterState(files))?.network.joinedAt ?? 0;
    const { manualProfile, ...overrides } = facts.overrides;
    const current = compileFacts({
      ...facts,
      revision: nextId(),
      wipeCount,
      wifiName: wifiId && { id: wifiId, joinedAt },
      overrides: { ...overrides, manualProfile: manualProfile && { ...manualProfile, joinedAt } },
    });
    const snapshot = compile(setup, current);
    await writeSnapshot(files, snapshot);
    await writeSnapshot(swift.files, snapshot);
    await filter.reloadRules();
  }

  /** The episode's steps, once with TypeScript's results and once with Swift's. */
  async function play(episode) {
    Object.assign(time, { at: episode.at, utcOffset: episode.utcOffset });
    await publish(episode);
    const expected = [];
    const note = (event, verdict) =>
      expected.push({ step: { ...time, event }, verdict, notices: notices.splice(0) });
    for (const event of [{ kind: 'wait', time: episode.leap }, ...episode.events]) {
      await filter.run((providers) =>
        EVENTS[event.kind]({ providers, note, flows, time, nextId }, event),
      );
    }
    const steps = expected.map(({ step }) => step);
    const results = await swift.play([...steps, { ...time, event: { wake: {} } }]);
    return {
      expected,
      actual: steps.map((step, at) => ({ step, verdict: undefined, ...results[at] })),
    };
  }

  return { play, stop: swift.stop, files, swiftFiles: swift.files };
}
