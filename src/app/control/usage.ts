import { LIVE, type Scope } from '../../history/scope';
import { scopeOf } from '../retention';
import type { AppState } from '../state';

const RECENT_DAYS = 30;

/** Always live traffic, since an imported report knows neither bytes nor networks. */
export const recentUsageScope = (state: AppState): Scope => ({
  ...scopeOf(state, RECENT_DAYS),
  source: LIVE,
});
