import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { wallClockDate } from '../../model/time';
import { useApp } from './app-context';

/** Writes "22:00" as the phone's owner reads it: "22:00" or "10:00 PM". */
export type FormatTime = (time: string) => string;

const in24Hours: FormatTime = (time) => time;
const in12Hours: FormatTime = (time) => format(new UTCDate(`2000-01-01T${time}Z`), 'h:mm\u00a0a');

export const useFormatTime = (): FormatTime =>
  useApp().ports.uses24HourClock() ? in24Hours : in12Hours;

/** Gives a function that says what the phone's clock shows at an instant. */
export function useTimeOf(): (at: number) => string {
  const { clock } = useApp().ports;
  const formatTime = useFormatTime();
  return (at) => formatTime(format(wallClockDate(clock, at), 'HH:mm'));
}
