import type { NetworkType } from '../model/network';
import { firstOfLastDays, type LocalDay, type Moment } from '../model/time';
import { type Attempt, type Endpoints, identify } from './attempt';
import { factsOfNewFlow } from './decider';
import type { FilterState, LedgerEntry, NetworkStay } from './filter-state';
import type { CloseLine, FlowLine, OpenLine } from './flow-line';
import { Ledger } from './ledger';
import { counts, meterStateOf, periodStartOf, recordedBytes } from './meters';
import { afterLearningName, afterPathChange, networkOfFlow } from './network-stay';
import { OpenFlows } from './open-flows';
import type { Decision, Rules } from './rules';
import type { Notice } from './snapshot';

type Opened = { kind: 'open'; attempt: Attempt; blocked: boolean };
type Closed = { kind: 'close'; attempt: Attempt; bytesIn: number; bytesOut: number };

export type RecorderEvent =
  | Opened
  | Closed
  | { kind: 'path'; type: NetworkType; id: string | null }
  | { kind: 'name'; id: string }
  | { kind: 'tick' };

export interface Recorded {
  line: FlowLine | null;
  notices: Notice[];
  /** Log segments and ledger pages from before this day have to go. */
  oldestDay: LocalDay;
}

/** The half of the filter that logs, meters and notifies. Its host stores what it returns. */
export class Recorder {
  private readonly openedOn = new OpenFlows<NetworkStay>();

  constructor(
    readonly state: FilterState,
    public ledger: Ledger,
  ) {}

  step(rules: Rules, moment: Moment, event: RecorderEvent): Recorded {
    this.adopt(rules, moment);
    this.followNetwork(moment, event);
    const days = rules.retentionDays(moment, this.state.network);
    const oldestDay = days === undefined ? 0 : firstOfLastDays(moment.day, days);
    this.ledger.forgetBefore(oldestDay);

    const notices = [...this.followProfile(rules, moment), ...this.readMeters(rules, moment)];
    if (event.kind === 'open') return { line: this.open(rules, moment, event), notices, oldestDay };
    if (event.kind !== 'close') return { line: null, notices, oldestDay };

    const { line, usage } = this.close(moment, event);
    if (usage) {
      notices.push(...this.readMeters(rules, moment, usage));
      this.ledger.add(moment.day, usage);
    }
    return { line, notices, oldestDay };
  }

  private adopt({ snapshot }: Rules, { at }: Moment): void {
    const { state } = this;
    if (state.wipeCount !== snapshot.wipeCount) {
      this.ledger = new Ledger();
      state.meters = [];
      state.profile = null;
    }
    if (snapshot.wifiName?.joinedAt === state.network.joinedAt) {
      state.network = afterLearningName(state.network, snapshot.wifiName.id, at);
    }
    state.wipeCount = snapshot.wipeCount;
    state.revision = snapshot.revision;
    state.heartbeatAt = at;
  }

  private followNetwork({ at }: Moment, event: RecorderEvent): void {
    const { state } = this;
    if (event.kind === 'path') {
      state.network = afterPathChange(state.network, event.type, event.id, at);
    } else if (event.kind === 'name') {
      state.network = afterLearningName(state.network, event.id, at);
    }
  }

  private followProfile(rules: Rules, moment: Moment): Notice[] {
    const previous = this.state.profile;
    const row = rules.activeProfile(moment, this.state.network);
    this.state.profile = row?.profile ?? null;
    return row?.notice && previous !== null && previous !== row.profile ? [row.notice] : [];
  }

  /** A running total outlives the ledger pages that the retention removes within its period. */
  private readMeters(rules: Rules, moment: Moment, usage?: LedgerEntry): Notice[] {
    const { meters: before, network } = this.state;
    const notices: Notice[] = [];
    this.state.meters = rules.snapshot.meters.map((meter) => {
      const { id, appId, networkId } = meter;
      const periodStart = periodStartOf(meter, moment.day);
      const usedBytes =
        (recordedBytes(meter, before, moment.day) ?? this.ledger.sum(meter, periodStart)) +
        (usage && counts(meter, usage.appId, usage.networkId) ? usage.bytes : 0);
      const isLive = rules.holds(meter.when, moment, network);
      const state = isLive ? meterStateOf(meter, usedBytes) : 'ok';
      const previous = before.find((reading) => reading.id === id)?.state ?? 'ok';
      if (isLive && state !== previous) notices.push(meter.notices[state]);
      return { id, appId, networkId, periodStart, usedBytes, state };
    });
    return notices;
  }

  private open(rules: Rules, moment: Moment, { attempt, blocked }: Opened): OpenLine {
    const endpoints = identify(attempt);
    const decision = this.explain(rules, moment, endpoints, blocked);
    if (!blocked) this.openedOn.set(attempt.id, this.state.network);
    return {
      event: 'open',
      id: attempt.id,
      appId: endpoints.appId,
      domain: endpoints.host,
      ip: endpoints.ip,
      networkId: this.state.network.id,
      day: moment.day,
      startedAt: new Date(moment.at).toISOString(),
      blocked,
      blockReason: decision?.action === 'block' ? decision.reason : null,
      rule: decision?.rule ?? null,
    };
  }

  /** iOS passes on only the verdict, so the rule behind it is found by deciding again. */
  private explain(rules: Rules, moment: Moment, endpoints: Endpoints, blocked: boolean): Decision {
    const facts = factsOfNewFlow({ rules, state: this.state, moment }, endpoints);
    let decision = rules.decide(facts);
    // Only the deciding half sees the bytes of open flows, which may have used up a cap.
    if (blocked && decision?.action !== 'block') {
      decision = rules.decide({ ...facts, isExhausted: () => true });
    }
    return blocked === (decision?.action === 'block') ? decision : null;
  }

  private close(moment: Moment, { attempt, bytesIn, bytesOut }: Closed) {
    const openedOn = this.openedOn.get(attempt.id);
    const bytes = bytesIn + bytesOut;
    this.openedOn.delete(attempt.id);
    // A blocked flow may be reported closed as well.
    if (!openedOn && bytes === 0) return { line: null, usage: null };

    const { appId, host, ip, local } = identify(attempt);
    const networkId = networkOfFlow(openedOn ?? this.state.network, this.state.network).id;
    const line: CloseLine = {
      event: 'close',
      id: attempt.id,
      appId,
      domain: host,
      ip,
      networkId,
      day: moment.day,
      endedAt: new Date(moment.at).toISOString(),
      bytesIn,
      bytesOut,
    };
    return { line, usage: local || bytes === 0 ? null : { appId, networkId, bytes } };
  }
}
