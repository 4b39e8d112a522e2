import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ModuleCard } from '../../components/ModuleCard';
import type { TrendModule } from './modules';

interface FirstEntryCardProps {
  module: TrendModule;
  onOpen(): void;
  onAdd(): void;
}

/** A module's card on Home or Trends while the module has no records. */
export function FirstEntryCard({ module, onOpen, onAdd }: FirstEntryCardProps): ReactElement {
  return (
    <ModuleCard {...module.card} onPress={onOpen}>
      <AppText variant="caption" color="muted">
        {module.emptyMessage}
      </AppText>
      <Button
        label={`Add first ${module.noun}`}
        tone={module.card.tone}
        isCompact
        style={{ marginTop: 'auto' }}
        onPress={onAdd}
      />
    </ModuleCard>
  );
}
