import { deletePhoto } from '../../database/photosRepository';
import type { ProgressPhoto } from '../../database/schema/photos';
import type { Deletion } from '../../hooks/useDeletion';
import { useJournal } from '../../hooks/useJournal';
import { useServices } from '../../hooks/useServices';
import { discardPhoto } from '../../services/photos/photoRecords';

export function usePhotoDeletion(): (photo: ProgressPhoto) => Deletion {
  const journal = useJournal();
  const { photoStore } = useServices();
  return ({ id, fileName }) => ({
    noun: 'photo',
    async onDelete() {
      journal.write((database) => deletePhoto(database, id));
      await discardPhoto(photoStore, fileName);
    },
  });
}
