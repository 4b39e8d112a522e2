import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ModuleCard } from '../../components/ModuleCard';
import { findTopInsight } from '../../domain/insights/analyzeSeries';
import { describeInsight, describeStrength } from '../../domain/insights/describeInsight';
import { useHasPremium } from '../../hooks/usePremium';
import { useAnalysis } from './useAnalysis';

function TopInsight({ onOpen }: { onOpen(): void }): ReactElement {
  const analysis = useAnalysis();
  const insight = analysis && findTopInsight(analysis);
  if (insight) {
    return (
      <>
        <AppText variant="heading">{describeInsight(insight)}</AppText>
        <AppText variant="caption" color="muted">
          {`${describeStrength(insight.r)} and consistent · correlation, not cause`}
        </AppText>
      </>
    );
  }
  return (
    <>
      <AppText variant="caption" color="secondary">
        {analysis === null ? 'Comparing your days…' : 'No clear pattern yet.'}
      </AppText>
      <Button label="See insights" tone="premium" isCompact onPress={onOpen} />
    </>
  );
}

export function TopInsightCard(): ReactElement {
  const navigation = useNavigation();
  const hasPremium = useHasPremium();
  const openInsights = (): void => navigation.navigate('Insights');
  return (
    <ModuleCard
      label="Top insight"
      icon="analytics"
      tone="premium"
      accessory={!hasPremium && <Badge label="Premium" tone="premium" icon="lock-closed" />}
      onPress={openInsights}
    >
      {hasPremium ? (
        <TopInsight onOpen={openInsights} />
      ) : (
        <>
          <AppText variant="caption" color="secondary">
            See how your doses, sleep, food and mood move together.
          </AppText>
          <Button label="Unlock insights" tone="premium" isCompact onPress={openInsights} />
        </>
      )}
    </ModuleCard>
  );
}
