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

export const withRecord = <Item extends { id: string }>(items: Item[], item: Item): Item[] =>
  upsert(items, item, ({ id }) => id === item.id);

export const withoutRecord = <Item extends { id: string }>(items: Item[], id: string): Item[] =>
  items.filter((item) => item.id !== id);

/** Random, so that history and the filter never take a new record for a deleted one. */
export const newId = (): string => Math.random().toString(36).slice(2, 12);

function withoutChange(before: unknown, after: unknown, current: unknown): unknown {
  const areLists = Array.isArray(before) && Array.isArray(after) && Array.isArray(current);
  if (current === after || !areLists) return before;
  const [wasThere, wasKept, isThere] = [new Set(before), new Set(after), new Set(current)];
  return [
    ...before.filter((item) => isThere.has(item) || !wasKept.has(item)),
    ...current.filter((item) => !wasThere.has(item) && !wasKept.has(item)),
  ];
}

/** The edit that takes back the step from `before` to `after`, and leaves later edits standing. */
export const undoing =
  (before: Setup, after: Setup): Edit =>
  (current) => {
    const fields = Object.keys(before) as (keyof Setup)[];
    const restored = fields
      .filter((field) => before[field] !== after[field])
      .map((field) => [field, withoutChange(before[field], after[field], current[field])]);
    return { ...current, ...Object.fromEntries(restored) };
  };
