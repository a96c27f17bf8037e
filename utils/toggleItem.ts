/** Returns `items` without `item` when it is there, and with it appended otherwise. */
export function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter((candidate) => candidate !== item) : [...items, item];
}
