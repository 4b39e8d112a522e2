import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HistoryList } from '../../components/lists/HistoryList';
import { Row } from '../../components/Stack';
import { listLatestSideEffects } from '../../database/sideEffectsRepository';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { RecentSymptomsCard } from './RecentSymptomsCard';
import { SideEffectRow } from './SideEffectRow';

/** The summary and history of side effects, as the body of a `FixedScreen`. */
export function SideEffectsPanel(): ReactElement {
  const { navigate } = useNavigation();
  const history = usePagedQuery(listLatestSideEffects);
  const openForm = (): void => navigate('SideEffectForm', {});
  const header = (
    <>
      <RecentSymptomsCard />
      <Row align="stretch">
        <Button label="Log side effect" variant="primary" isFlexible onPress={openForm} />
        <Button
          label="Patterns"
          icon="stats-chart"
          variant="outlined"
          onPress={() => navigate('SideEffectPatterns')}
        />
      </Row>
    </>
  );
  return (
    <HistoryList
      {...history}
      header={history.records.length > 0 ? header : undefined}
      renderRow={(sideEffect) => <SideEffectRow sideEffect={sideEffect} />}
      emptyState={
        <EmptyState
          icon="pulse"
          tone="danger"
          title="No side effects logged"
          message="Note what you feel and when, and see how it lines up with your doses."
          action={{ label: 'Add first side effect', icon: 'add', onPress: openForm }}
        />
      }
    />
  );
}
