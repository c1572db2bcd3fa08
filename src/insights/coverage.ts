import type { InstalledLists } from '../lists/installed';
import { type Category, isTrackerCategory } from '../model/category';
import { sum } from '../model/quantities';
import { inSlices } from '../model/slices';
import { LISTS, type ListId } from '../model/tracker-list';

export interface ContactedHost {
  host: string;
  category: Category;
  contacts: number;
  /** The apps that made these contacts need the host, so no list blocks it. */
  isNeeded?: boolean;
}

interface ListCoverage {
  /** Tracker contacts that the list blocks, or would if it were on. */
  caught: number;
  /** Those of them that no active list catches. */
  added: number;
}

export interface Coverage {
  trackerContacts: number;
  /** By the active lists together. */
  caught: number;
  /** Tracker contacts that the lists leave alone because apps need them. */
  spared: number;
  /** Without the lists that are not on the phone. */
  lists: Partial<Record<ListId, ListCoverage>>;
  /** The trackers that no active list holds, the most contacted first. */
  missed: ContactedHost[];
}

/** Rounded. Null while there is nothing to take a share of. */
export const percentOf = (part: number, whole: number): number | null =>
  whole === 0 ? null : Math.round((100 * part) / whole);

const sumOf = (hosts: ContactedHost[]) => sum(hosts.map(({ contacts }) => contacts));

/** A tracker has a tracker's category or is on a list, active or not. An app's own host is none. */
function* findTrackers(hosts: readonly ContactedHost[], installed: InstalledLists) {
  const trackers: (ContactedHost & { holders: ListId[] })[] = [];
  for (const contacted of hosts) {
    const { host, category } = contacted;
    if (category === 'firstParty') continue;
    const holders = LISTS.filter((id) => installed[id]?.index.covers(host));
    if (holders.length > 0 || isTrackerCategory(category)) trackers.push({ ...contacted, holders });
    yield;
  }
  return trackers;
}

function ranked(hosts: ContactedHost[]): ContactedHost[] {
  const merged = new Map<string, ContactedHost>();
  for (const { host, category, contacts } of hosts) {
    merged.set(host, { host, category, contacts: contacts + (merged.get(host)?.contacts ?? 0) });
  }
  return [...merged.values()].sort((a, b) => b.contacts - a.contacts || (a.host < b.host ? -1 : 1));
}

export async function coverageOf(
  hosts: readonly ContactedHost[],
  installed: InstalledLists,
  active: readonly ListId[],
): Promise<Coverage> {
  const trackers = await inSlices(findTrackers(hosts, installed));
  const blockable = trackers.filter(({ isNeeded }) => !isNeeded);
  const missed = blockable.filter(({ holders }) => !holders.some((id) => active.includes(id)));
  const heldBy = (id: ListId, among: typeof trackers) =>
    sumOf(among.filter(({ holders }) => holders.includes(id)));
  const lists = LISTS.filter((id) => installed[id]).map((id) => [
    id,
    { caught: heldBy(id, blockable), added: heldBy(id, missed) },
  ]);
  return {
    trackerContacts: sumOf(trackers),
    caught: sumOf(blockable) - sumOf(missed),
    spared: sumOf(trackers) - sumOf(blockable),
    lists: Object.fromEntries(lists),
    missed: ranked(missed),
  };
}
