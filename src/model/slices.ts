const SLICE_MILLISECONDS = 16;

/** Runs long work to its end, and lets the screen draw between the steps that it yields after. */
export async function inSlices<Result>(work: Generator<void, Result>): Promise<Result> {
  let sliceStart = performance.now();
  let step = work.next();
  for (; !step.done; step = work.next()) {
    if (performance.now() - sliceStart < SLICE_MILLISECONDS) continue;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  }
  return step.value;
}

function* mapping<Item, Result>(items: readonly Item[], convert: (item: Item) => Result) {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item));
    yield;
  }
  return results;
}

export const mapInSlices = <Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> => inSlices(mapping(items, convert));
