import type { Pose } from '../../domain/photos/progressPhoto';

export type PhotosRoutes = {
  Photos: undefined;
  PhotoForm: { photoId?: string };
  /** `pose` limits the photos that the viewer steps through. */
  PhotoViewer: { photoId: string; pose: Pose | null };
  PhotoCompare: { photoIds: [string, string] };
  PhotoChooser: { keptPhotoId: string; pose: Pose | null };
};
