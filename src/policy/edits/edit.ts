import type { Setup } from '../../model/setup';

/** A change to the setup. It replaces only the fields that it changes, or throws an `InputError`. */
export type Edit = (setup: Setup) => Setup;

/** Replaces the first item that `isSame`, in its place, or appends. */
export function upsert<Item>(items: Item[], item: Item, isSame: (other: Item) => boolean): Item[] {
  const at = items.findIndex(isSame);
  return at === -1
    ? [...items, item]
    : items.map((other, position) => (position === at ? item : other));
}

/** Random, so that history and the filter never take a new record for a deleted one. */
export const newId = (): string => Math.random().toString(36).slice(2, 12);
