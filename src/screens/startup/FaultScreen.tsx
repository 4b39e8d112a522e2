import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';

export function FaultScreen({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Screen title="Ampoule">
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
