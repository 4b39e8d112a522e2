import type { Clock } from '../coreServices';
import type { PhotoStore } from '../photos/photoStore';
import type { StorageServices } from '../startup/storageServices';

export interface BackupServices extends StorageServices {
  clock: Clock;
  photoStore: PhotoStore;
}

export interface PhotoProgress {
  doneCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: PhotoProgress) => void;
