import { getLocales } from 'expo-localization';

export const region = (): string | null => getLocales()[0].regionCode;
