import type { Edit } from './edit';

/** Null follows the phone's region. */
export const setHomeCountry =
  (homeCountry: string | null): Edit =>
  (setup) => ({ ...setup, settings: { ...setup.settings, homeCountry } });
