import { LISTS, type ListId } from '../../model/tracker-list';
import { hasPaidFeatures, isPaidList } from '../../policy/tiers';
import type { App } from '../app';
import type { AppState } from '../state';

/** The lists that are on, and not paused by the tier. */
export const activeLists = ({ setup, tier }: Pick<AppState, 'setup' | 'tier'>): ListId[] =>
  LISTS.filter(
    (id) => setup.enabledLists.includes(id) && (hasPaidFeatures(tier) || !isPaidList(id)),
  );

/** A build without a list address offers no community list, unless one is on the phone already. */
export const offeredLists = ({ ports, state }: App): ListId[] =>
  LISTS.filter((id) => ports.config.lists !== undefined || state.lists[id] !== undefined);
