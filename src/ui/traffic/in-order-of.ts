/** The items in the order of `keys`. Those that it does not name follow, in their own order. */
export function inOrderOf<Item>(
  keys: readonly string[],
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Item[] {
  // A map keeps the place of a key that is set again.
  const places = new Map<string, Item | undefined>(keys.map((key) => [key, undefined]));
  for (const item of items) places.set(keyOf(item), item);
  return [...places.values()].filter((item) => item !== undefined);
}
