import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PickedPhotoImage, StoredPhotoImage } from '../../components/photos/PhotoImage';
import { PickStatusNotice } from '../../components/photos/PickStatusNotice';
import { Row, Stack } from '../../components/Stack';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { PickedPhoto } from '../../services/photos/photoPicker';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import type { FormPhoto } from './usePhotoForm';

interface PhotoCardProps {
  photo: FormPhoto | null;
  error?: string;
  onPicked(photo: PickedPhoto): void;
}

/** Shows the form's photo, and takes or chooses another. */
export function PhotoCard({ photo, error, onPicked }: PhotoCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, pickPhoto } = usePhotoPicker('progress', onPicked);
  const isPicking = status === 'picking';

  function renderPreview(): ReactElement {
    if (isPicking) {
      return (
        <Stack style={styles.placeholder}>
          <ActivityIndicator size="large" color={colors.accent} aria-label="Preparing the photo" />
        </Stack>
      );
    }
    if (photo === null) {
      return (
        <Stack style={[styles.placeholder, error !== undefined && styles.invalid]}>
          <IconTile icon="body" size={64} />
          <AppText
            variant="caption"
            color={error ? 'danger' : 'secondary'}
            role={error ? 'alert' : undefined}
            isCentered
          >
            {error ?? 'The same spot, light and distance make photos easier to compare.'}
          </AppText>
        </Stack>
      );
    }
    const layout = { label: 'Your photo', fit: 'contain', style: styles.image } as const;
    return typeof photo === 'string' ? (
      <StoredPhotoImage {...layout} fileName={photo} variant="full" />
    ) : (
      <PickedPhotoImage {...layout} photo={photo} />
    );
  }

  return (
    <Card>
      <PickStatusNotice status={status} />
      {renderPreview()}
      <Row>
        <Button
          label="Camera"
          accessibilityLabel="Take a photo with the camera"
          icon="camera"
          isFlexible
          isCompact
          isDisabled={isPicking}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          label="Library"
          accessibilityLabel="Choose a photo from the library"
          icon="images"
          isFlexible
          isCompact
          isDisabled={isPicking}
          onPress={() => pickPhoto('library')}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  image: { height: 300 },
  placeholder: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
}));
