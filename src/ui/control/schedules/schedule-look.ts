import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { Schedule, Setup } from '../../../model/setup';
import { groupOf } from '../../../policy/groups';
import { profileOf } from '../../../policy/profiles';
import { DAYS_FROM_MONDAY, type Times } from '../../../policy/week';
import type { FormatTime } from '../../shell/times';
import type { Tone } from '../../theme';

export const SCHEDULE_LOOK = { icon: CalendarClock, tone: 'purple' } as const;

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const NAMED_DAYS = new Map([
  ['1234560', 'Every day'],
  ['12345', 'Weekdays'],
  ['60', 'Weekends'],
]);
const TONES: Tone[] = ['purple', 'teal', 'orange', 'pink', 'green', 'blue'];

export const dayName = (day: number): string => DAY_NAMES[day] ?? '';

export const shortDayName = (day: number): string => dayName(day).slice(0, 3);

/** Tells a schedule from the others in the week. One that is not saved yet gets the next colour. */
export function scheduleTone({ schedules }: Setup, id: string): Tone {
  const position = schedules.findIndex((schedule) => schedule.id === id);
  return TONES[(position === -1 ? schedules.length : position) % TONES.length] ?? 'gray';
}

/** "Weekdays, 22:00–06:00". */
export function describeTimes({ days, start, end }: Times, formatTime: FormatTime): string {
  const ordered = DAYS_FROM_MONDAY.filter((day) => days.includes(day));
  const when = NAMED_DAYS.get(ordered.join('')) ?? ordered.map(shortDayName).join(', ');
  if (start !== end) return `${when}, ${formatTime(start)}–${formatTime(end)}`;
  return start === '00:00' ? `${when}, all day` : `${when}, 24 hours from ${formatTime(start)}`;
}

export const targetNameOf = (setup: Setup, { action, targetId }: Schedule): string =>
  (action === 'profile' ? profileOf : groupOf)(setup, targetId)?.name ?? '';
