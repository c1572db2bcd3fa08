import type { AppState } from '../state';

export type Protection = 'protected' | 'checking' | 'off' | 'paused' | 'noLists';

const blocksTrackers = ({ standing }: AppState) =>
  standing.snapshot.verdicts.some((table) =>
    table.some((row) => row.action === 'block' && row.reason === 'tracker'),
  );

/** Protected means that the filter runs on the current rules, and that they block trackers now. */
export function protectionOf(state: AppState): Protection {
  const { health, install } = state;
  if (health.kind !== 'running' && health.kind !== 'checking') return 'off';
  if (install.overrides.pauses.some(({ appId }) => appId === null)) return 'paused';
  if (!blocksTrackers(state)) return 'noLists';
  return health.kind === 'running' ? 'protected' : 'checking';
}
