import { format } from 'date-fns/format';
import { type Clock, type LocalDay, wallClockDate } from '../../model/time';
import { formatDay } from '../traffic/words';

export const timeOf = (clock: Clock, at: number): string =>
  format(wallClockDate(clock, at), 'HH:mm');

export const dayNameOf = (day: LocalDay, today: LocalDay): string =>
  ['Today', 'Yesterday'][today - day] ?? formatDay(day, 'EEEE d MMMM');
