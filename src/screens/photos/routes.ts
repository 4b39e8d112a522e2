export type PhotosRoutes = {
  Photos: undefined;
  PhotoForm: { photoId?: string };
};
