import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { NetFilter } from '../../modules/net-filter/net-filter';
import type { FilterControl, FilterPermission, KeyValueStore } from '../app/ports';
import type { Clock } from '../model/time';

const KEY = 'whyOff.v1';
/** Nobody reads and answers a prompt this fast, so a quicker denial came without one. */
const QUICKEST_ANSWER = 700;
/** The filter is another process. Its old state, read at once, would show "checking" for a round. */
const TIME_TO_WAKE = 50;

const whyOffSchema = z.enum(['off', 'refused', 'unsupported']).catch('off');

/** iOS says only whether the filter is on. Why it is not is remembered from the last attempt. */
export function filterControl(
  native: Pick<NetFilter, 'isFilterEnabled' | 'enableFilter' | 'wakeFilter'>,
  store: KeyValueStore,
  clock: Clock,
): FilterControl {
  // Reading the configuration while it is being changed would discard the change.
  const turn = new Mutex();

  async function permission(): Promise<FilterPermission> {
    if (!(await native.isFilterEnabled())) return whyOffSchema.parse(store.getString(KEY));
    store.remove(KEY);
    return 'on';
  }

  async function enable(): Promise<FilterPermission> {
    const askedAt = clock.now();
    const outcome = await native.enableFilter();
    const wasRefused = outcome === 'denied' && clock.now() - askedAt >= QUICKEST_ANSWER;
    if (outcome !== 'enabled') store.set(KEY, wasRefused ? 'refused' : 'unsupported');
    return permission();
  }

  return {
    permission: () => turn.runExclusive(permission),
    enable: () => turn.runExclusive(enable),
    async wake() {
      native.wakeFilter();
      await new Promise((resolve) => setTimeout(resolve, TIME_TO_WAKE));
    },
  };
}
