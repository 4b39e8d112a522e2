import type { LocalDate } from '../time/localDate';

export const GRID_COLUMN_COUNT = 3;

interface GridRow<Item> {
  year: string;
  startsYear: boolean;
  photos: Item[];
}

/** Lays `photos`, sorted by date, out in rows. Each year starts a new row. */
export function layoutPhotoGrid<Item extends { localDate: LocalDate }>(
  photos: Item[],
): GridRow<Item>[] {
  const rows: GridRow<Item>[] = [];
  for (const photo of photos) {
    const lastRow = rows[rows.length - 1];
    const year = photo.localDate.slice(0, 4);
    const startsYear = lastRow?.year !== year;
    if (lastRow && !startsYear && lastRow.photos.length < GRID_COLUMN_COUNT) {
      lastRow.photos.push(photo);
    } else {
      rows.push({ year, startsYear, photos: [photo] });
    }
  }
  return rows;
}
