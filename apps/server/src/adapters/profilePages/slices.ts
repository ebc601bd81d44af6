import { setImmediate as letOthersRun } from "node:timers/promises";

const ITEMS_PER_TURN = 32;

/** `flatMap` for a list whose length a page decides: other requests go on. */
export async function flatMapInSlices<Item, Result>(
  items: Item[],
  convert: (item: Item) => Result | Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for (let at = 0; at < items.length; at += ITEMS_PER_TURN) {
    results.push(...items.slice(at, at + ITEMS_PER_TURN).flatMap(convert));
    await letOthersRun();
  }
  return results;
}
