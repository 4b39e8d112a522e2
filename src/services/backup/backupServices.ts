import type { CoreServices } from '../coreServices';
import type { PhotoServices } from '../photos/photoServices';

export type BackupServices = CoreServices & Pick<PhotoServices, 'photoStore'>;

export interface PhotoProgress {
  doneCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: PhotoProgress) => void;
