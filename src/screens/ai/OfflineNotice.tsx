import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';

export function OfflineNotice({ feature }: { feature: 'scanner' | 'assistant' }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      message={`You are offline. The ${feature} needs a connection.`}
    />
  );
}
