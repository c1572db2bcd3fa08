import type { Limit } from '../../model/setup';
import { type Edit, withoutRecord, withRecord } from './edit';

export const saveLimit =
  (limit: Limit): Edit =>
  (setup) => ({ ...setup, limits: withRecord(setup.limits, limit) });

export const removeLimit =
  (id: string): Edit =>
  (setup) => ({ ...setup, limits: withoutRecord(setup.limits, id) });
