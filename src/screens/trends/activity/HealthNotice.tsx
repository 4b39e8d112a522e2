import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSettings';
import { useHealthStore } from './HealthProvider';

/** Says why the last attempt gave no activity, and what to do. Renders nothing after a success. */
export function HealthNotice(): ReactElement | null {
  const { healthSource, device } = useServices();
  const { status, connect, refresh } = useStore(useHealthStore());
  const isConnected = useSetting('healthConnected');
  const { name, accessInstructions } = healthSource;
  const openAction = {
    label: `Open ${name}`,
    onPress: () => void healthSource.openAccessSettings().catch(device.openSystemSettings),
  };
  switch (status) {
    case 'denied':
      return (
        <Notice
          tone="warning"
          message={`Access is off. ${accessInstructions} Then connect again.`}
          action={openAction}
        />
      );
    case 'empty':
      return (
        <Notice
          message={`${name} shared no recent activity. ${accessInstructions}`}
          action={openAction}
        />
      );
    case 'unavailable':
      return (
        <Notice
          tone="warning"
          message={`${name} is not available on this device, or needs to be installed or updated.`}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          message={`Your activity could not be updated from ${name}.`}
          action={{ label: 'Retry', onPress: isConnected ? refresh : connect }}
        />
      );
    case 'idle':
    case 'syncing':
      return null;
  }
}
