import type { LocalDate } from '../time/localDate';
import type { Block, ModuleContent, ReportContext } from './reportDocument';

export const MAX_PHOTO_COUNT = 24;

export interface ReportedPhoto {
  localDate: LocalDate;
  pose: string | null;
  dataUri: string;
}

/** Picks at most `MAX_PHOTO_COUNT` evenly spaced photos, always with the first and the last. */
export function samplePhotos<Photo>(photos: Photo[]): Photo[] {
  if (photos.length <= MAX_PHOTO_COUNT) return photos;
  const step = (photos.length - 1) / (MAX_PHOTO_COUNT - 1);
  const indexes = new Set(
    Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => Math.round(index * step)),
  );
  return photos.filter((_, index) => indexes.has(index));
}

/** `totalCount` includes the photos of the period that `photos` leaves out. */
export function createPhotosContent(
  photos: ReportedPhoto[],
  totalCount: number,
  { formatter }: ReportContext,
): ModuleContent | null {
  if (totalCount === 0) return null;
  const blocks: Block[] = [
    {
      type: 'photos',
      photos: photos.map(({ localDate, pose, dataUri }) => ({
        dataUri,
        caption: [formatter.formatDate(localDate, 'medium'), pose].filter(Boolean).join(' · '),
      })),
    },
  ];
  if (photos.length < totalCount) {
    blocks.push({
      type: 'note',
      text: `Showing ${photos.length} of the period’s ${totalCount} photos.`,
    });
  }
  return { blocks, summaryFigure: { label: 'Photos', value: formatter.formatNumber(totalCount) } };
}
