/** With no replacements, removes the item at index. */
export function replaceAt<Item>(
  items: Item[],
  index: number,
  ...replacements: Item[]
): Item[] {
  return [...items.slice(0, index), ...replacements, ...items.slice(index + 1)];
}

export function swapWithNext<Item>(items: Item[], index: number): Item[] {
  return [
    ...items.slice(0, index),
    ...items.slice(index, index + 2).reverse(),
    ...items.slice(index + 2),
  ];
}
