import { formatISO } from 'date-fns/formatISO';
import { dateOfDay, type LocalDay } from '../../model/time';
import type { App } from '../app';

export const isoDateOf = (day: LocalDay): string =>
  formatISO(dateOfDay(day), { representation: 'date' });

/** "privacy-blocker-2027-03-01-backup.json". */
export const datedFileName = (app: App, ending: string): string =>
  `privacy-blocker-${isoDateOf(app.state.moment.day)}-${ending}`;
