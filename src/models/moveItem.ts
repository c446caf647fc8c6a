/** Returns a copy of `items` with `item` moved by `offset`, stopping at either end. */
export function moveItem<Item>(
  items: Item[],
  item: Item,
  offset: number,
): Item[] {
  const movedItems = items.filter((otherItem) => otherItem !== item);
  movedItems.splice(Math.max(0, items.indexOf(item) + offset), 0, item);
  return movedItems;
}
