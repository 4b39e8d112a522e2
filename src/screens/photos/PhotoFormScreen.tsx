import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TimestampField } from '../../components/forms/TimestampField';
import { findPhoto } from '../../database/photosRepository';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import type { RouteProps } from '../../navigation/routes';
import { PhotoCard } from './PhotoCard';
import { POSE_OPTIONS } from './PoseFilter';
import { usePhotoDeletion } from './usePhotoDeletion';
import { usePhotoForm } from './usePhotoForm';

const OPTIONAL_POSE_OPTIONS = [{ value: null, label: 'None' }, ...POSE_OPTIONS];

export function PhotoFormScreen({ route }: RouteProps<'PhotoForm'>): ReactElement {
  const record = useEditedRecord(findPhoto, route.params.photoId);
  const createDeletion = usePhotoDeletion();
  const { form, setPhoto, saveForm } = usePhotoForm(record);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'photo' });
  return (
    <FormScreen
      title={record ? 'Edit photo' : 'Add photo'}
      form={form}
      saveLabel="Save photo"
      deletion={record && createDeletion(record)}
      onSave={saveForm}
    >
      <PhotoCard photo={field.value} error={fieldState.error?.message} onPicked={setPhoto} />
      <Card>
        <ChoiceField
          control={control}
          name="pose"
          label="Pose"
          options={OPTIONAL_POSE_OPTIONS}
          presentation="segments"
        />
        <TimestampField control={control} name="timestamp" label="Taken" />
      </Card>
      <AppText variant="caption" color="secondary" isCentered>
        Stored encrypted on this phone, without location data.
      </AppText>
    </FormScreen>
  );
}
