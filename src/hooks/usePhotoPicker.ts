import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PhotoPurpose } from '../domain/photos/photoSizes';
import type { PhotoSource } from '../services/photos/photoAdapters';
import type { PickedPhoto } from '../services/photos/photoPicker';
import { useServices } from './useServices';

export type PickStatus = 'idle' | 'picking' | 'denied' | 'failed';

interface PhotoPicking {
  status: PickStatus;
  pickPhoto(source: PhotoSource): Promise<void>;
}

/**
 * Opens the camera or the library and calls `onPicked` with the result. On mount it also delivers
 * the photo of a pick for `purpose` that Android interrupted.
 */
export function usePhotoPicker(
  purpose: PhotoPurpose,
  onPicked: (photo: PickedPhoto) => void,
): PhotoPicking {
  const { photoPicker } = useServices();
  const [status, setStatus] = useState<PickStatus>('idle');
  // A ref, because both taps of a double tap can arrive before the next render.
  const isPicking = useRef(false);

  const onRecovered = useEffectEvent(onPicked);
  useEffect(() => {
    const photo = photoPicker.takeRecoveredPhoto(purpose);
    if (photo) onRecovered(photo);
  }, [photoPicker, purpose]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    setStatus('picking');
    const outcome = await photoPicker.pickPhoto(source, purpose).catch(() => null);
    isPicking.current = false;
    if (outcome === null) setStatus('failed');
    else setStatus(outcome.status === 'denied' ? 'denied' : 'idle');
    if (outcome?.status === 'picked') onPicked(outcome.photo);
  }

  return { status, pickPhoto };
}
