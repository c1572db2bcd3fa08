import { getCalendars, getLocales } from 'expo-localization';

export const region = (): string | null => getLocales()[0].regionCode;

export const uses24HourClock = (): boolean => getCalendars()[0].uses24hourClock ?? true;
