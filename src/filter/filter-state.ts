import { z } from 'zod';
import { NETWORK_TYPES, UNNAMED_NETWORKS } from '../model/network';
import { decodeText } from '../model/text';
import { FILTER_STATE_PATH, type Files, LEDGER_FOLDER } from './shared-files';
import { METER_STATES } from './snapshot';

/** One unbroken stay on a network. `joinedAt` tells it from a later stay on the same one. */
export const networkStaySchema = z.object({
  id: z.string(),
  type: z.enum(NETWORK_TYPES),
  joinedAt: z.number(),
});

const meterReadingSchema = z.object({
  id: z.string(),
  appId: z.string().nullable(),
  networkId: z.string().nullable(),
  periodStart: z.int(),
  usedBytes: z.number(),
  state: z.enum(METER_STATES),
});

const filterStateSchema = z.object({
  version: z.literal(1),
  heartbeatAt: z.number(),
  revision: z.string().nullable(),
  wipeCount: z.int(),
  /** What keeps the filter from its job now, such as rules that it cannot read. */
  lastError: z.string().nullable(),
  /** Log segments dropped unread, for lack of room. */
  evictedSegments: z.int(),
  network: networkStaySchema,
  profile: z.string().nullable(),
  meters: z.array(meterReadingSchema),
});

const ledgerEntrySchema = z.object({ appId: z.string(), networkId: z.string(), bytes: z.number() });

const ledgerPageSchema = z.object({
  version: z.literal(1),
  day: z.int(),
  wipeCount: z.int(),
  entries: z.array(ledgerEntrySchema),
});

export type NetworkStay = z.output<typeof networkStaySchema>;
export type MeterReading = z.output<typeof meterReadingSchema>;
/** What the recording half of the filter tells the deciding half and the app. */
export type FilterState = z.output<typeof filterStateSchema>;
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;
/** One day's bytes that left the local network. */
export type LedgerPage = z.output<typeof ledgerPageSchema>;

export const initialFilterState = (): FilterState => ({
  version: 1,
  heartbeatAt: 0,
  revision: null,
  wipeCount: 0,
  lastError: null,
  evictedSegments: 0,
  network: { id: UNNAMED_NETWORKS.wifi.id, type: 'wifi', joinedAt: 0 },
  profile: null,
  meters: [],
});

/** Null for a missing or damaged file: the filter writes these anew as it goes. */
async function readJson<Value>(files: Files, path: string, schema: z.ZodType<Value>) {
  const bytes = await files.read(path);
  try {
    return bytes && schema.parse(JSON.parse(decodeText(bytes)));
  } catch {
    return null;
  }
}

export const readFilterState = (files: Files): Promise<FilterState | null> =>
  readJson(files, FILTER_STATE_PATH, filterStateSchema);

export async function readLedger(files: Files, wipeCount: number): Promise<LedgerPage[]> {
  const names = await files.list(LEDGER_FOLDER);
  const pages = await Promise.all(
    names.map(({ name }) => readJson(files, `${LEDGER_FOLDER}/${name}`, ledgerPageSchema)),
  );
  return pages.flatMap((page) => (page?.wipeCount === wipeCount ? page : []));
}
