import type { LocalDay, Moment } from '../model/time';
import { type Attempt, type Endpoints, identify } from './attempt';
import type { FilterState, NetworkStay } from './filter-state';
import { counts, periodStartOf, recordedBytes } from './meters';
import { networkOfFlow } from './network-stay';
import { OpenFlows } from './open-flows';
import type { Rules } from './rules';

/** A watched flow is decided again before it has moved this many more bytes. */
export const WATCH_STEP_BYTES = 1_000_000;

export type Verdict = 'allow' | 'watch' | 'block';

/** What the deciding half reads before each decision. */
export interface Inputs {
  rules: Rules;
  state: Pick<FilterState, 'network' | 'meters'>;
  moment: Moment;
}

interface WatchedFlow {
  endpoints: Endpoints;
  openedOn: NetworkStay;
  bytes: number;
  lastMovedOn: LocalDay;
}

/** The half of the filter that decides. It can write nothing, so it keeps open flows in memory. */
export class Decider {
  private readonly watched = new OpenFlows<WatchedFlow>();

  open(inputs: Inputs, attempt: Attempt): Verdict {
    const { rules, state, moment } = inputs;
    const endpoints = identify(attempt);
    const facts = this.factsOf(inputs, endpoints, state.network);
    if (rules.decide(facts)?.action === 'block') return 'block';
    if (!rules.isWatched(facts)) return 'allow';
    const flow = { endpoints, openedOn: state.network, bytes: 0, lastMovedOn: moment.day };
    this.watched.set(attempt.id, flow);
    return 'watch';
  }

  /** `bytes` is all that the flow has moved so far, in and out. */
  data(inputs: Inputs, id: string, bytes: number): Verdict {
    const flow = this.watched.get(id);
    if (!flow) return 'allow';
    flow.bytes = bytes;
    flow.lastMovedOn = inputs.moment.day;
    const facts = this.factsOf(inputs, flow.endpoints, flow.openedOn);
    return inputs.rules.decide(facts)?.action === 'block' ? 'block' : 'watch';
  }

  close(id: string): void {
    this.watched.delete(id);
  }

  factsOf(inputs: Inputs, endpoints: Endpoints, openedOn: NetworkStay) {
    const { rules, state, moment } = inputs;
    return rules.factsOf(endpoints, {
      moment,
      network: networkOfFlow(openedOn, state.network),
      profile: rules.activeProfile(moment, state.network)?.profile ?? null,
      isExhausted: (meterId) => this.isExhausted(inputs, meterId),
    });
  }

  private isExhausted({ rules, state, moment }: Inputs, meterId: string): boolean {
    const meter = rules.snapshot.meters.find(({ id }) => id === meterId);
    if (!meter) return false;
    const periodStart = periodStartOf(meter, moment.day);
    let used = recordedBytes(meter, state.meters, moment.day) ?? 0;
    for (const { endpoints, openedOn, bytes, lastMovedOn } of this.watched.values()) {
      const isCounted =
        !endpoints.local &&
        lastMovedOn >= periodStart &&
        counts(meter, endpoints.appId, networkOfFlow(openedOn, state.network).id);
      if (isCounted) used += bytes;
    }
    return used >= meter.capBytes;
  }
}

/** The facts of a flow that would open now, with no other flow open. */
export const factsOfNewFlow = (inputs: Inputs, endpoints: Endpoints) =>
  new Decider().factsOf(inputs, endpoints, inputs.state.network);
