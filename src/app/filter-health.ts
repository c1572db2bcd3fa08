import { type FilterState, type NetworkStay, readFilterState } from '../filter/filter-state';
import { SECOND } from '../model/time';
import type { App } from './app';
import { keepIfEqual } from './keep-if-equal';
import type { FilterPermission } from './ports';

const WAKE_AFTER = 10 * SECOND;
const HEARTBEAT_LASTS = 20 * SECOND;
/** Rounds of upkeep that the filter gets to confirm its rules. */
const PATIENCE = 8;

/** Only `running` means that the filter is alive and has the current rules. */
export type FilterHealth =
  | { kind: Exclude<FilterPermission, 'on'> }
  | { kind: 'checking'; unanswered: number }
  | { kind: 'running' }
  | { kind: 'failed'; error: string };

export const canFilter = ({ health }: { health: FilterHealth }): boolean =>
  health.kind !== 'unsupported';

const heartbeatAge = (app: App, state: FilterState | null) =>
  Math.abs(app.ports.clock.now() - (state?.heartbeatAt ?? 0));

function healthWhileOn(app: App, state: FilterState | null): FilterHealth {
  const { health, rules } = app.state;
  const isAlive = heartbeatAge(app, state) < HEARTBEAT_LASTS;
  if (isAlive && state?.lastError) return { kind: 'failed', error: state.lastError };
  if (isAlive && state?.revision === rules.snapshot.revision) return { kind: 'running' };
  if (health.kind === 'failed') return health;
  const unanswered = health.kind === 'checking' ? health.unanswered + 1 : 0;
  if (unanswered < PATIENCE) return { kind: 'checking', unanswered };
  return { kind: 'failed', error: 'The filter does not answer.' };
}

/** Checks on the filter. Returns the network that it reports, unless it is off or has failed. */
export async function followFilter(app: App): Promise<NetworkStay | null> {
  const { filter, files } = app.ports;
  const permission = await filter.permission();
  let state = await readFilterState(files);
  const isInDoubt = app.state.health.kind !== 'running' || heartbeatAge(app, state) > WAKE_AFTER;
  if (permission === 'on' && isInDoubt) {
    await filter.wake();
    state = await readFilterState(files);
  }
  const health = permission === 'on' ? healthWhileOn(app, state) : { kind: permission };
  app.update({
    health: keepIfEqual(app.state.health, health),
    meters: keepIfEqual(app.state.meters, state?.meters ?? []),
  });
  return health.kind === 'running' || health.kind === 'checking' ? (state?.network ?? null) : null;
}
