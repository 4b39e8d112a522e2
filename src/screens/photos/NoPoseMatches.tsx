import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';

export function NoPoseMatches({ onShowAll }: { onShowAll(): void }): ReactElement {
  return (
    <EmptyState
      icon="body"
      title="No photos in this pose"
      message="You can set a pose when you add or edit a photo."
      action={{ label: 'Show all photos', onPress: onShowAll }}
    />
  );
}
