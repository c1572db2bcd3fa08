import { z } from 'zod';
import { appIdSchema } from './app-id';
import { domainSchema } from './host';
import { NETWORK_TYPES } from './network';
import { LISTS } from './tracker-list';

export const DEFAULT_PROFILE_ID = 'default';
export const TRAVEL_PROFILE_ID = 'travel';

export const MAX_NAME_LENGTH = 100;
export const MAX_DOMAINS = 20_000;
export const MAX_RETENTION_DAYS = 90;
const MAX_APPS = 10_000;
export const MAX_RECORDS = 2_000;

const id = z.string().min(1).max(600);

/** Stops at the first bad entry. Zod would describe them all, and a file can hold millions. */
const listOf = <Item extends z.ZodType>(item: Item, most: number) =>
  z
    .array(z.custom<z.input<Item>>())
    .max(most, `At most ${most} entries fit here`)
    .transform((entries, context) => {
      const items: z.output<Item>[] = [];
      for (const entry of entries) {
        const result = item.safeParse(entry);
        for (const { message, path } of result.error?.issues ?? []) {
          context.addIssue({ code: 'custom', message, path: [items.length, ...path] });
        }
        if (!result.success) return z.NEVER;
        items.push(result.data);
      }
      return items;
    })
    .default([]);

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

/** What the user has said about an app. `name` and `isBrowser` stand over the catalog's. */
const appSettingsSchema = z.object({
  id: appIdSchema,
  name: nameSchema.nullable().default(null),
  isBrowser: z.boolean().nullable().default(null),
  internetBlocked: z.boolean().default(false),
});

const appDomainSchema = z.object({ appId: appIdSchema, domain: domainSchema });

const appDomainRuleSchema = appDomainSchema.extend({ id, blocked: z.boolean() });

const domainBlockSchema = z.object({
  id,
  domain: domainSchema,
  scope: z.enum(['everywhere', 'mobileOnly']),
  createdAt: z.iso.datetime({ offset: true }).nullable().default(null),
});

const companyBlockSchema = z.object({ companyId: id, sparesNeeded: z.boolean().default(false) });

export const groupSchema = z.object({
  id,
  name: nameSchema,
  domains: listOf(domainSchema, MAX_DOMAINS),
  appIds: listOf(appIdSchema, MAX_APPS),
});

const appPolicySchema = z.enum(['allow', 'deny']);

/** Read as pairs, since `z.record` drops the key `__proto__`. */
const policiesSchema = z
  .custom<Record<string, z.input<typeof appPolicySchema>>>(
    (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
  )
  .transform(Object.entries)
  .pipe(listOf(z.tuple([appIdSchema, appPolicySchema]), MAX_APPS).unwrap())
  .transform((pairs) => Object.fromEntries(pairs));

export const profileSchema = z.object({
  id,
  name: nameSchema,
  appPolicy: policiesSchema.default({}),
  /** Denies every app that `appPolicy` does not allow. */
  lockdown: z.boolean().default(false),
  blockedGroupIds: listOf(id, MAX_RECORDS),
});

const networkSchema = z.object({
  id,
  label: nameSchema,
  type: z.enum(NETWORK_TYPES),
  treatAsHotspot: z.boolean().default(false),
  profileId: id.nullable().default(null),
});

export const limitSchema = z.object({
  id,
  scope: z.enum(['app', 'device', 'network']),
  targetId: id.nullable().default(null),
  capBytes: z.int().positive('Enter a cap above zero'),
  period: z.enum(['day', 'week', 'month']),
  /** The day on which a monthly period starts; the last day in shorter months. */
  resetDay: z.int().min(1).max(31).default(1),
  /** The limit holds only while this profile is active. */
  profileId: id.nullable().default(null),
});

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 06:30');

export const scheduleSchema = z.object({
  id,
  /** The days on which the window starts. 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day').max(7),
  start: timeOfDay,
  end: timeOfDay,
  action: z.enum(['profile', 'silenceGroup']),
  targetId: id,
  enabled: z.boolean().default(true),
});

const travelSchema = z.object({
  /** Travel always holds on cellular and hotspots. */
  includesWifi: z.boolean(),
  /** What the Travel profile said before about the apps that the travel setup changed. */
  replaced: listOf(z.object({ appId: appIdSchema, policy: appPolicySchema.nullable() }), MAX_APPS),
});

const settingsSchema = z.object({
  /** As chosen. The free tier keeps less. */
  retentionDays: z.int().min(1).max(MAX_RETENTION_DAYS).default(MAX_RETENTION_DAYS),
  /** Where the map's arcs start. Null follows the phone's region. */
  homeCountry: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable()
    .default(null),
});

/** Everything the user has set up, as it is stored and backed up. Records stand oldest first. */
export const setupSchema = z.strictObject({
  version: z.literal(1),
  allowlist: listOf(domainSchema, MAX_DOMAINS),
  apps: listOf(appSettingsSchema, MAX_APPS),
  appDomainRules: listOf(appDomainRuleSchema, MAX_DOMAINS),
  domainBlocks: listOf(domainBlockSchema, MAX_DOMAINS),
  companyBlocks: listOf(companyBlockSchema, MAX_RECORDS),
  enabledLists: z.array(z.enum(LISTS)).default(['top50', 'full']),
  /** Learned needed domains that the user sent back to the lists. */
  notNeeded: listOf(appDomainSchema, MAX_DOMAINS),
  groups: listOf(groupSchema, MAX_RECORDS),
  profiles: listOf(profileSchema, MAX_RECORDS),
  networks: listOf(networkSchema, MAX_RECORDS),
  hotspotProfileId: id.nullable().default(null),
  limits: listOf(limitSchema, MAX_RECORDS),
  schedules: listOf(scheduleSchema, MAX_RECORDS),
  /** Null while the travel setup is off. */
  travel: travelSchema.nullable().default(null),
  settings: settingsSchema.prefault({}),
});

export type Setup = z.output<typeof setupSchema>;
export type AppSettings = z.output<typeof appSettingsSchema>;
export type AppDomain = z.output<typeof appDomainSchema>;
export type DomainBlock = z.output<typeof domainBlockSchema>;
export type CompanyBlock = z.output<typeof companyBlockSchema>;
export type Group = z.output<typeof groupSchema>;
export type Profile = z.output<typeof profileSchema>;
export type Network = z.output<typeof networkSchema>;
export type Limit = z.output<typeof limitSchema>;
export type Schedule = z.output<typeof scheduleSchema>;
