import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PickStatusNotice } from '../../../components/photos/PickStatusNotice';
import { Screen } from '../../../components/screen/Screen';
import { Stack } from '../../../components/Stack';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import type { PickedPhoto } from '../../../services/photos/photoPicker';
import { SPACING } from '../../../theme/layout';
import { OfflineNotice } from '../OfflineNotice';
import { useIsOnline } from '../useIsOnline';
import { PlateDrawing } from './PlateDrawing';
import { ScannerDisclaimer } from './ScannerDisclaimer';

interface PhotoStepProps {
  onPicked(photo: PickedPhoto): void;
  onEnterManually(): void;
}

export function PhotoStep({ onPicked, onEnterManually }: PhotoStepProps): ReactElement {
  const isOnline = useIsOnline();
  const { status, pickPhoto } = usePhotoPicker('meal', onPicked);
  const isDisabled = !isOnline || status === 'picking';
  return (
    <Screen title="Meal scanner">
      {!isOnline && <OfflineNotice feature="scanner" />}
      <PickStatusNotice status={status} />
      <Card tone="success" style={{ padding: SPACING.xl }}>
        <Stack align="center" gap="sm" style={{ marginBottom: SPACING.sm }}>
          <PlateDrawing size={148} />
          <AppText variant="heading" role="heading" isCentered style={{ marginTop: SPACING.md }}>
            Start with a photo
          </AppText>
          <AppText color="secondary" isCentered>
            Show the whole plate from above. You can correct everything before you save.
          </AppText>
        </Stack>
        <Button
          label="Take a photo"
          icon="camera"
          variant="primary"
          isDisabled={isDisabled}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          label="Choose from library"
          icon="images"
          isDisabled={isDisabled}
          onPress={() => pickPhoto('library')}
        />
        <Button label="Enter it by hand" variant="plain" isCompact onPress={onEnterManually} />
      </Card>
      <ScannerDisclaimer />
    </Screen>
  );
}
