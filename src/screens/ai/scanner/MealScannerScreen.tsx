import { useState, type ReactElement } from 'react';
import type { MealItem } from '../../../domain/food/nutrients';
import { useServices } from '../../../hooks/useServices';
import type { RouteProps } from '../../../navigation/routes';
import type { PickedPhoto } from '../../../services/photos/photoPicker';
import { PremiumGate } from '../../premium/PremiumGate';
import { useAiRequest } from '../useAiRequest';
import { PhotoStep } from './PhotoStep';
import { ReviewStep } from './ReviewStep';
import { ScanStep } from './ScanStep';

/** Only the first step is gated, so that a lapsing entitlement loses no photo and no edits. */
export function MealScannerScreen({ navigation, route }: RouteProps<'MealScanner'>): ReactElement {
  const { localDate } = route.params;
  const { callables } = useServices();
  const { isPending, errorMessage, send, reset } = useAiRequest();
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const [items, setItems] = useState<MealItem[] | null>(null);
  const openManualForm = (): void => navigation.replace('MealForm', { localDate });

  async function scanPhoto(pickedPhoto: PickedPhoto): Promise<void> {
    setPhoto(pickedPhoto);
    const response = await send(() => callables.scanMeal({ imageBase64: pickedPhoto.full }));
    if (response) setItems(response.items);
  }

  function discardPhoto(): void {
    reset();
    setPhoto(null);
    setItems(null);
  }

  if (photo === null) {
    return (
      <PremiumGate>
        <PhotoStep onPicked={scanPhoto} onEnterManually={openManualForm} />
      </PremiumGate>
    );
  }
  if (items?.length) return <ReviewStep photo={photo} items={items} localDate={localDate} />;
  return (
    <ScanStep
      photo={photo}
      status={items ? 'noFood' : isPending ? 'scanning' : 'ready'}
      errorMessage={errorMessage}
      onScan={() => scanPhoto(photo)}
      onCancel={reset}
      onDiscard={discardPhoto}
      onEnterManually={openManualForm}
    />
  );
}
