import { netFilter } from '../../modules/net-filter/net-filter';
import type { Clock } from '../model/time';

export const clock: Clock = {
  now: () => Date.now(),
  utcOffset: (at) => netFilter.utcOffset(at),
};
