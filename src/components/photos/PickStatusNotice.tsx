import type { ReactElement } from 'react';
import type { PickStatus } from '../../hooks/usePhotoPicker';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';

/** Says why the last pick gave no photo. It renders nothing after a pick or a cancellation. */
export function PickStatusNotice({ status }: { status: PickStatus }): ReactElement | null {
  const { device } = useServices();
  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="camera"
        message="Camera access is off. Allow it in your phone’s settings, or choose a photo from your library."
        action={{ label: 'Open phone settings', onPress: device.openSystemSettings }}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        tone="danger"
        message="That photo could not be opened. Try again or choose another."
      />
    );
  }
  return null;
}
