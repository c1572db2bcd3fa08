import { z } from 'zod';
import { CATALOG_VERSION } from '../../catalog/classify';
import { type Copies, copySchema, openCopy } from '../../lists/copies';
import type { InstalledLists } from '../../lists/installed';
import { COMMUNITY_LISTS, type CommunityListId, LISTS } from '../../model/tracker-list';
import type { Ports } from '../ports';
import { storedRecord } from '../stored-record';

const perList = <Value extends z.ZodType>(value: Value) =>
  z.partialRecord(z.enum(COMMUNITY_LISTS), value).default({});

const downloadsSchema = z.object({
  version: z.literal(1),
  /** When the built-in lists came to this phone. */
  bundled: z.object({ catalog: z.string(), installedAt: z.number() }).nullable().default(null),
  /** The newest manifest seen. It says nothing about manifests under another key. */
  newest: z.object({ publicKey: z.string(), publishedAt: z.int() }).nullable().default(null),
  copies: perList(copySchema),
  /** Why the last refresh failed, and how many have in a row. */
  failures: perList(z.object({ message: z.string(), at: z.number(), count: z.int() })),
});

/** What Safari's rule file holds. */
const safariSchema = z.object({
  version: z.literal(1),
  /** A digest of what it was built from. */
  inputs: z.string().nullable().default(null),
  blockedDomains: z.int().default(0),
  cut: z.array(z.object({ id: z.enum(['blocks', ...LISTS]), fitted: z.int() })).default([]),
  /** The last day on which the blocker was seen to be turned on. */
  lastOnDay: z.int().nullable().default(null),
});

export type Downloads = z.output<typeof downloadsSchema>;
export type SafariFile = z.output<typeof safariSchema>;

export const downloadsRecord = storedRecord('downloads', downloadsSchema.parse);
export const safariRecord = storedRecord('safari', safariSchema.parse);

export interface ShieldState {
  downloads: Downloads;
  /** From 0 to 1, for each list that is being refreshed. */
  listProgress: Partial<Record<CommunityListId, number>>;
  safari: SafariFile;
  safariFailure: { message: string; at: number } | null;
}

/** Opens the downloaded lists beside the bundled ones. A copy without its files is forgotten. */
export async function openShield(
  ports: Ports,
  bundledLists: InstalledLists,
): Promise<ShieldState & { lists: InstalledLists }> {
  let stored = downloadsRecord.loadOrReset(ports.settings);
  if (stored.bundled?.catalog !== CATALOG_VERSION) {
    stored = { ...stored, bundled: { catalog: CATALOG_VERSION, installedAt: ports.clock.now() } };
    downloadsRecord.save(ports.settings, stored);
  }
  const lists = { ...bundledLists };
  const copies: Copies = {};
  for (const id of COMMUNITY_LISTS) {
    const copy = stored.copies[id];
    const installed = copy && (await openCopy(ports, id, copy));
    if (!installed) continue;
    lists[id] = installed;
    copies[id] = copy;
  }
  return {
    lists,
    downloads: { ...stored, copies },
    listProgress: {},
    safari: safariRecord.loadOrReset(ports.derived),
    safariFailure: null,
  };
}
