import type { ReactElement } from 'react';
import { hasGoals } from '../../../database/goalsRepository';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import type { RouteProps } from '../../../navigation/routes';
import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen({ navigation }: RouteProps<'Restore'>): ReactElement {
  const isOnboarded = useJournalQuery(hasGoals);
  return <RestoreFlow isReplacingJournal={isOnboarded} onBack={navigation.goBack} />;
}
