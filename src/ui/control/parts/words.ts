import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { nameSome } from '../../../model/quantities';
import type { Setup } from '../../../model/setup';
import {
  DAYS_PER_WEEK,
  dateOfDay,
  type LocalDay,
  MINUTES_PER_DAY,
  type Moment,
} from '../../../model/time';
import { appNameOf } from '../../../policy/apps';
import type { FormatTime } from '../../shell/times';
import { formatDay } from '../../traffic/words';

export const nameApps = (setup: Setup, appIds: readonly string[]): string =>
  nameSome(appIds.map((appId) => appNameOf(setup, appId)));

/** What goes along with a deleted record, if anything does. */
export function deletedToo(kind: string, names: string[]): string | false {
  const subject = names.length === 1 ? `Its ${kind} is` : `Its ${kind}s are`;
  return names.length > 0 && `${subject} deleted too: ${nameSome(names)}.`;
}

/** "tomorrow", "on Monday", "on 20 April". */
export function comingDay(day: LocalDay, today: LocalDay): string {
  if (day === today + 1) return 'tomorrow';
  return `on ${formatDay(day, day - today < DAYS_PER_WEEK ? 'EEEE' : 'd MMMM')}`;
}

/** "06:00" within a day, and "Monday 06:00" beyond. */
export function comingTime(moment: Moment, now: Moment, formatTime: FormatTime): string {
  const dateOf = ({ day, minuteOfWeek }: Moment) =>
    addMinutes(dateOfDay(day), minuteOfWeek % MINUTES_PER_DAY);
  const isSoon = dateOf(moment) < addMinutes(dateOf(now), MINUTES_PER_DAY);
  const time = formatTime(format(dateOf(moment), 'HH:mm'));
  return isSoon ? time : `${formatDay(moment.day, 'EEEE')} ${time}`;
}
