import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { SaveHandler } from '../../components/forms/useFormSubmission';
import { savePhoto } from '../../database/photosRepository';
import type { ProgressPhoto } from '../../database/schema/photos';
import { getCaptureTimestamp } from '../../domain/photos/captureTimestamp';
import { POSES, type Pose } from '../../domain/photos/progressPhoto';
import { createPastTimestampSchema } from '../../domain/time/pastTimestampSchema';
import { pickTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { useJournal } from '../../hooks/useJournal';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useServices } from '../../hooks/useServices';
import { useTimestampReader } from '../../hooks/useTime';
import type { PickedPhoto } from '../../services/photos/photoPicker';
import { discardPhoto, savePhotoWithRecord } from '../../services/photos/photoRecords';

/** A new photo, or the file name of the saved one. */
export type FormPhoto = PickedPhoto | string;

interface PhotoFormValues<Photo> {
  photo: Photo;
  pose: Pose | null;
  timestamp: Timestamp;
}

interface PhotoFormState {
  form: UseFormReturn<PhotoFormValues<FormPhoto | null>, unknown, PhotoFormValues<FormPhoto>>;
  setPhoto(photo: PickedPhoto): void;
  saveForm: SaveHandler<PhotoFormValues<FormPhoto>>;
}

const photoSchema = z
  .custom<FormPhoto | null>()
  .pipe(z.custom<FormPhoto>((photo) => photo !== null, 'Take or choose a photo first.'));

export function usePhotoForm(record: ProgressPhoto | null): PhotoFormState {
  const journal = useJournal();
  const { clock, generateId, photoStore } = useServices();
  const readTimestamp = useTimestampReader();
  const schema = z.object({
    photo: photoSchema,
    pose: z.enum(POSES).nullable(),
    timestamp: createPastTimestampSchema(clock.getTime),
  });
  const form = useRecordForm(schema, {
    photo: record?.fileName ?? null,
    pose: record?.pose ?? null,
    timestamp: record ? pickTimestamp(record) : readTimestamp(),
  });
  const { dirtyFields } = form.formState;

  return {
    form,
    setPhoto(photo) {
      form.setValue('photo', photo, { shouldDirty: true, shouldValidate: true });
      if (record || dirtyFields.timestamp) return;
      // A new default, so that the time of the next pick can replace it.
      form.resetField('timestamp', {
        defaultValue: getCaptureTimestamp(photo.exifDateTime, readTimestamp(), clock.getTimeZone()),
      });
    },
    async saveForm({ photo, pose, timestamp }) {
      const id = record?.id ?? generateId();
      const writeRecord = (fileName: string): void =>
        journal.write((database) => savePhoto(database, { id, ...timestamp, pose, fileName }));

      if (typeof photo === 'string') {
        writeRecord(photo);
      } else {
        const fileName = generateId();
        await savePhotoWithRecord(photoStore, fileName, photo, () => writeRecord(fileName));
        if (record) await discardPhoto(photoStore, record.fileName);
      }
      return { message: 'Photo saved' };
    },
  };
}
