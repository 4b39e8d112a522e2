import type { ReactElement } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { HealthSettingsCard } from './HealthSettingsCard';

/** The activity section of Settings alone, so that a link to it needs no scrolling. */
export function HealthSettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <HealthSettingsCard />
    </Screen>
  );
}
