import { z } from 'zod';
import { initialFilterState, networkStaySchema } from '../filter/filter-state';
import { overridesSchema } from '../policy/overrides';
import { parseSetup } from '../policy/parse-setup';
import { trialSchema } from '../policy/trial';
import { storedRecord } from './stored-record';

/** What belongs to this install, and to no backup file. */
const installSchema = z.object({
  version: z.literal(1),
  /** Null until onboarding ends. */
  trial: trialSchema.nullable().default(null),
  /** The store's last definite answer. */
  isPro: z.boolean().default(false),
  sendsCrashReports: z.boolean().default(true),
  wipeCount: z.int().default(0),
  /** What a wipe that has begun has still to erase. */
  pendingWipe: z.enum(['history', 'everything']).nullable().default(null),
  overrides: overridesSchema.prefault({}),
});

/** What the app has worked out, kept so that it can start without waiting for history. */
const findingsSchema = z.object({
  version: z.literal(1),
  network: networkStaySchema.default(initialFilterState().network),
  learnedNeeded: z.array(z.object({ appId: z.string(), domain: z.string() })).default([]),
  badLogLines: z.int().default(0),
  reconciledEvictions: z.int().default(0),
  purgedBefore: z.int().default(0),
});

/** A copy of history's totals by day. It is void once `wipeCount` is not the install's. */
const dailyTotalsSchema = z.object({
  version: z.literal(1),
  wipeCount: z.int().default(0),
  days: z
    .array(z.object({ day: z.int(), contacts: z.int(), blocked: z.int(), bytes: z.number() }))
    .default([]),
});

export type DailyTotals = z.output<typeof dailyTotalsSchema>;
export type Install = z.output<typeof installSchema>;
export type Findings = z.output<typeof findingsSchema>;

export const setupRecord = storedRecord('setup', parseSetup);
export const installRecord = storedRecord('install', installSchema.parse);
export const findingsRecord = storedRecord('findings', findingsSchema.parse);
export const dailyTotalsRecord = storedRecord('dailyTotals', dailyTotalsSchema.parse);
