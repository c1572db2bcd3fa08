import { InputError } from '../model/errors';
import type { PickedFile } from '../model/picked-file';
import { hasReportRecord } from '../model/privacy-report';
import { formatBytes, MEGABYTE } from '../model/quantities';
import type { Setup } from '../model/setup';
import { decodeText } from '../model/text';
import { parseSetup } from './parse-setup';

export const MAX_BACKUP_BYTES = 20 * MEGABYTE;
/** Twice what the fullest setup has. Each takes one byte to begin, and up to seventy to hold. */
const MAX_LISTS_AND_RECORDS = 200_000;

const VERSION: Setup['version'] = 1;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function whyNoBackup(text: string, value: unknown): string {
  if (text === '') return 'is empty.';
  if (hasReportRecord(text)) return 'is an App Privacy Report, not a backup.';
  return `is not a backup: it ${value === undefined ? 'is not valid JSON' : 'has no version'}.`;
}

/** The setup that a backup holds, or an `InputError` of one line that names the file and the cause. */
export async function readBackup(file: PickedFile): Promise<Setup> {
  const refusal = (cause: string) => new InputError(`“${file.name}” ${cause}`.replace(/\s+/g, ' '));
  if (file.size > MAX_BACKUP_BYTES) {
    throw refusal(`is too large. A backup can be up to ${formatBytes(MAX_BACKUP_BYTES)}.`);
  }

  // Trimming drops a byte-order mark too.
  const text = decodeText(await file.read(0, file.size)).trim();
  if (text.split(/[[{]/, MAX_LISTS_AND_RECORDS).length === MAX_LISTS_AND_RECORDS) {
    throw refusal('holds more entries than a backup can.');
  }
  const value = parseJson(text);
  if (typeof value !== 'object' || value === null || !('version' in value)) {
    throw refusal(whyNoBackup(text, value));
  }
  if (typeof value.version === 'number' && value.version > VERSION) {
    throw refusal('was saved by a newer version of this app. Update the app to restore it.');
  }
  try {
    return parseSetup(value);
  } catch (error) {
    throw error instanceof InputError ? refusal(`cannot be restored. ${error.message}`) : error;
  }
}

export const writeBackup = (setup: Setup): string => `${JSON.stringify(setup, null, 2)}\n`;

/** The records of each part of a setup, under the name that the user knows it by. */
const partsOf = (setup: Setup): Record<string, readonly unknown[]> => ({
  'Tracker lists': setup.enabledLists,
  Allowlist: setup.allowlist,
  'Domain blocks': setup.domainBlocks.map(({ domain, scope }) => ({ id: domain, scope })),
  'Company blocks': setup.companyBlocks.map((block) => ({ ...block, id: block.companyId })),
  'App settings': setup.apps,
  'Domain rules for apps': [
    ...setup.appDomainRules.map((rule) => ({ ...rule, id: `${rule.domain} ${rule.appId}` })),
    ...setup.notNeeded,
  ],
  Profiles: setup.profiles,
  Groups: setup.groups,
  Limits: setup.limits,
  Schedules: setup.schedules,
  Networks: setup.networks,
  'Other settings': Object.entries({
    ...setup.settings,
    hotspotProfileId: setup.hotspotProfileId,
    travel: setup.travel,
  }).map(([id, value]) => ({ id, value })),
});

export interface PartChange {
  part: string;
  added: number;
  changed: number;
  removed: number;
}

const byIdentity = (records: readonly unknown[] = []) =>
  new Map(
    records.map((record) => {
      const content = JSON.stringify(record);
      const hasId = typeof record === 'object' && record !== null && 'id' in record;
      return [hasId ? record.id : content, content];
    }),
  );

/** What restoring `next` would do to `current`. Parts that stay as they are are left out. */
export function changesOnRestore(current: Setup, next: Setup): PartChange[] {
  const nextParts = partsOf(next);
  // Parsing puts the fields of edited records in the order of a backup's.
  return Object.entries(partsOf(parseSetup(current))).flatMap(([part, records]) => {
    const [before, after] = [byIdentity(records), byIdentity(nextParts[part])];
    const kept = [...after].filter(([id]) => before.has(id));
    const changed = kept.filter(([id, content]) => before.get(id) !== content).length;
    const [added, removed] = [after.size - kept.length, before.size - kept.length];
    return added + changed + removed > 0 ? { part, added, changed, removed } : [];
  });
}
