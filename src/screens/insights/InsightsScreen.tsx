import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { VirtualList } from '../../components/lists/VirtualList';
import { LoadingState } from '../../components/LoadingState';
import { FixedScreen } from '../../components/screen/FixedScreen';
import type { Analysis } from '../../domain/insights/analyzeSeries';
import { MIN_DAY_COUNT } from '../../domain/insights/computeInsights';
import { PremiumGate } from '../premium/PremiumGate';
import { CorrelationNote } from './CorrelationNote';
import { InsightCard } from './InsightCard';
import { ProgressCard } from './ProgressCard';
import { useAnalysis } from './useAnalysis';

function NoInsights({ analysis }: { analysis: Analysis | null }): ReactElement {
  const navigation = useNavigation();
  if (analysis === null) return <LoadingState message="Comparing your days" />;
  return (
    <EmptyState
      icon="analytics"
      title={analysis.hasEnoughDays ? 'No clear pattern yet' : 'Patterns take two weeks'}
      message={
        analysis.hasEnoughDays
          ? 'Nothing in your journal moves together clearly. More days make faint patterns easier to see.'
          : `Log any two things on the same ${MIN_DAY_COUNT} days, and Ampoule compares them.`
      }
      action={{
        label: 'Log today',
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
      }}
    />
  );
}

function InsightList(): ReactElement {
  const navigation = useNavigation();
  const analysis = useAnalysis();
  return (
    <FixedScreen title="Insights" toolbar={<CorrelationNote />}>
      <VirtualList
        items={analysis?.insights ?? []}
        getKey={(insight) => insight.id}
        renderItem={(insight) => (
          <InsightCard
            insight={insight}
            onPress={() => navigation.navigate('InsightDetail', { insightId: insight.id })}
          />
        )}
        emptyState={<NoInsights analysis={analysis} />}
        footer={<ProgressCard series={analysis?.series ?? []} />}
      />
    </FixedScreen>
  );
}

export function InsightsScreen(): ReactElement {
  return (
    <PremiumGate>
      <InsightList />
    </PremiumGate>
  );
}
