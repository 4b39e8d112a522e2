import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { PickedPhotoImage } from '../../../components/photos/PhotoImage';
import { Screen } from '../../../components/screen/Screen';
import type { PickedPhoto } from '../../../services/photos/photoPicker';
import { RADIUS } from '../../../theme/layout';
import { OfflineNotice } from '../OfflineNotice';
import { useIsOnline } from '../useIsOnline';
import { ScannerDisclaimer } from './ScannerDisclaimer';

interface ScanStepProps {
  photo: PickedPhoto;
  status: 'ready' | 'scanning' | 'noFood';
  errorMessage: string | null;
  onScan(): void;
  onCancel(): void;
  onDiscard(): void;
  onEnterManually(): void;
}

export function ScanStep({
  photo,
  status,
  errorMessage,
  onScan,
  onCancel,
  onDiscard,
  onEnterManually,
}: ScanStepProps): ReactElement {
  const isOnline = useIsOnline();
  const discardButton = <Button label="Use another photo" icon="camera" onPress={onDiscard} />;
  return (
    <Screen title="Meal scanner">
      <PickedPhotoImage photo={photo} label="Your meal" style={styles.photo} />
      {status === 'scanning' && (
        <LoadingState message="Looking at your meal. This can take up to 30 seconds.">
          <Button label="Cancel" onPress={onCancel} />
        </LoadingState>
      )}
      {status === 'noFood' && (
        <EmptyState
          icon="search"
          tone="warning"
          title="No food found"
          message="Try a clearer photo of the whole plate, or type the meal in."
          action={{ label: 'Enter it by hand', onPress: onEnterManually }}
        >
          {discardButton}
        </EmptyState>
      )}
      {status === 'ready' && (
        <Card>
          {!isOnline && <OfflineNotice feature="scanner" />}
          {isOnline && errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button
            label={errorMessage ? 'Retry' : 'Scan this photo'}
            variant="primary"
            isDisabled={!isOnline}
            onPress={onScan}
          />
          {discardButton}
          <Button label="Enter it by hand" variant="plain" isCompact onPress={onEnterManually} />
        </Card>
      )}
      <ScannerDisclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 3 / 2, borderRadius: RADIUS.card } });
