import type { LocalDate } from '../time/localDate';

export const GRID_COLUMN_COUNT = 3;

export interface GridRow<Item> {
  /** The date of the row's first photo. */
  localDate: LocalDate;
  startsMonth: boolean;
  photos: Item[];
}

/** Lays `photos`, sorted by date, out in rows. Each month starts a new row. */
export function layoutPhotoGrid<Item extends { localDate: LocalDate }>(
  photos: Item[],
): GridRow<Item>[] {
  const rows: GridRow<Item>[] = [];
  for (const photo of photos) {
    const lastRow = rows[rows.length - 1];
    const startsMonth = lastRow?.localDate.slice(0, 7) !== photo.localDate.slice(0, 7);
    if (lastRow && !startsMonth && lastRow.photos.length < GRID_COLUMN_COUNT) {
      lastRow.photos.push(photo);
    } else {
      rows.push({ localDate: photo.localDate, startsMonth, photos: [photo] });
    }
  }
  return rows;
}
