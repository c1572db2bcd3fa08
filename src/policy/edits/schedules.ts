import type { Schedule } from '../../model/setup';
import { type Edit, withoutRecord, withRecord } from './edit';

export const saveSchedule =
  (schedule: Schedule): Edit =>
  (setup) => ({ ...setup, schedules: withRecord(setup.schedules, schedule) });

export const removeSchedule =
  (id: string): Edit =>
  (setup) => ({ ...setup, schedules: withoutRecord(setup.schedules, id) });
