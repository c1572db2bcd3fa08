import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Attempt } from '../../src/filter/attempt';
import { WATCH_STEP_BYTES } from '../../src/filter/decider';
import type { Notice } from '../../src/filter/snapshot';
import { wifiNetworkId } from '../../src/model/network';
import type { Clock } from '../../src/model/time';
import type { FilterFiles } from './memory-storage';
import { initialPhoneState, type PhoneState } from './phone-state';
import { simulatedClock } from './simulated-clock';
import { type Path, type Providers, SimulatedFilter } from './simulated-filter';

const KEPT_NOTIFICATIONS = 200;

/** A connection that an app on the phone tries to make. */
export interface Connection {
  appId: string;
  domain?: string | null;
  ip?: string | null;
  bytesIn?: number;
  bytesOut?: number;
  /** Now, unless given. */
  startedAt?: number;
  /** The filter moves to this network first, and stays there. */
  path?: Path;
}

const attemptOf = ({ appId, domain = null, ip = null }: Connection): Attempt => ({
  id: crypto.randomUUID(),
  appId,
  host: domain,
  ip,
});

/** Plays iOS and the other apps. It needs no screen, so tests, `replay` and the panel share it. */
export class SimulatedPhone {
  readonly store: StoreApi<PhoneState>;
  readonly clock: Clock;
  private readonly filter: SimulatedFilter;

  constructor(
    readonly files: FilterFiles,
    state: Partial<PhoneState> = {},
  ) {
    this.store = createStore(() => ({ ...initialPhoneState(), ...state }));
    this.clock = simulatedClock(this.store.getState);
    this.filter = new SimulatedFilter(files, this.clock, (notice, at) =>
      this.notify('filter', notice, at),
    );
  }

  get state(): PhoneState {
    return this.store.getState();
  }

  set(change: Partial<PhoneState>): void {
    this.store.setState(change);
  }

  /** Opens and closes each connection in turn. Says for each whether it got through. */
  async connect(connections: readonly Connection[]): Promise<boolean[]> {
    const outcomes = await this.tellFilter((providers) =>
      connections.map((connection) => {
        const { path, startedAt, bytesIn = 0, bytesOut = 0 } = connection;
        if (path && !providers.isOn(path)) providers.changePath(path, startedAt);
        const attempt = attemptOf(connection);
        const isAllowed = providers.open(attempt, startedAt) !== 'block';
        if (isAllowed) providers.close(attempt, bytesIn, bytesOut, startedAt);
        return isAllowed;
      }),
    );
    return outcomes ?? connections.map(() => true);
  }

  /** Fetches `bytesIn` in steps, with `betweenSteps` awaited after each. Returns what arrived. */
  async download(
    connection: Connection,
    betweenSteps?: (arrived: number) => unknown,
  ): Promise<number> {
    const attempt = attemptOf(connection);
    const { bytesIn: size = 0 } = connection;
    let verdict = await this.tellFilter(({ open }) => open(attempt));
    if (verdict === 'block') return 0;
    let arrived = 0;
    while (arrived < size && verdict !== 'block') {
      arrived = Math.min(size, arrived + WATCH_STEP_BYTES);
      await betweenSteps?.(arrived);
      if (verdict === 'watch')
        verdict = await this.tellFilter(({ data }) => data(attempt, arrived));
    }
    await this.tellFilter(({ close }) => close(attempt, arrived, 0));
    return arrived;
  }

  /** Without an argument it joins the current network again. */
  async join(network = this.state.network): Promise<void> {
    const { nameConsent, filterReadsNames } = this.state;
    const ssid = nameConsent === 'granted' && filterReadsNames ? network.ssid : null;
    this.set({ network, isOffline: false });
    await this.tellFilter(({ changePath }) =>
      changePath({ type: network.type, id: ssid ? wifiNetworkId(ssid) : null }),
    );
  }

  async setTime(at: number): Promise<void> {
    this.set(this.state.frozenAt === null ? { clockShift: at - Date.now() } : { frozenAt: at });
    await this.tick();
  }

  async setTimeZone(timeZone: string): Promise<void> {
    this.set({ timeZone });
    await this.tick();
  }

  /** Lets the phone notice the time: scheduled notifications arrive, and the filter looks up. */
  async tick(): Promise<void> {
    const now = this.clock.now();
    const { scheduled } = this.state;
    const due = scheduled.filter(({ at }) => at <= now);
    if (due.length > 0) this.set({ scheduled: scheduled.filter(({ at }) => at > now) });
    for (const notice of due) this.notify('app', notice, notice.at);
    await this.tellFilter(({ tick }) => tick());
  }

  async wakeFilter(): Promise<void> {
    await this.filter.reloadRules();
    await this.tick();
  }

  notify(from: 'app' | 'filter', { title, body }: Notice, at = this.clock.now()): void {
    if (this.state.notificationConsent !== 'granted') return;
    const notifications = [...this.state.notifications, { title, body, at, from }];
    this.set({ notifications: notifications.slice(-KEPT_NOTIFICATIONS) });
  }

  private async tellFilter<Result>(play: (providers: Providers) => Result) {
    const { permission, isFilterStopped } = this.state;
    return permission === 'on' && !isFilterStopped ? this.filter.run(play) : undefined;
  }
}
