/** Returns a copy of `items` with `newItems` at `index`, or at the end if `index` is past it. */
export function insertItems<Item>(items: Item[], index: number, newItems: Item[]): Item[] {
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}
