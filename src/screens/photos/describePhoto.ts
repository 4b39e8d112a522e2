import type { ProgressPhoto } from '../../database/schema/photos';
import type { Formatter } from '../../domain/format/formatter';
import { POSE_LABELS } from '../../domain/photos/progressPhoto';

/** `Front photo, 4 Jan 2027`, for screen readers. */
export function describePhoto(formatter: Formatter, { pose, localDate }: ProgressPhoto): string {
  const noun = pose === null ? 'Photo' : `${POSE_LABELS[pose]} photo`;
  return `${noun}, ${formatter.formatDate(localDate, 'medium')}`;
}
