import type { LocalDate } from './localDate';

export interface DayGroup<Item> {
  localDate: LocalDate;
  items: Item[];
}

/** `items` must be sorted by `localDate`, in either direction. */
export function groupByDay<Item extends { localDate: LocalDate }>(items: Item[]): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  for (const item of items) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.localDate === item.localDate) lastGroup.items.push(item);
    else groups.push({ localDate: item.localDate, items: [item] });
  }
  return groups;
}
