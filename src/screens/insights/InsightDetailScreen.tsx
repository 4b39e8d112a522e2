import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { ModuleCard } from '../../components/ModuleCard';
import { Screen } from '../../components/screen/Screen';
import type { JournalInsight } from '../../domain/insights/analyzeSeries';
import { EVIDENCE_LABELS } from '../../domain/insights/describeInsight';
import type { RouteProps } from '../../navigation/routes';
import { PremiumGate } from '../premium/PremiumGate';
import { CorrelationNote } from './CorrelationNote';
import { InsightCard } from './InsightCard';
import { useAnalysis } from './useAnalysis';

const EVIDENCE_EXPLANATIONS: Record<JournalInsight['evidence'], string> = {
  consistent:
    'This pattern holds after allowing for slow drift, for one day resembling the next, and for the many pairs that Ampoule compares. Chance is an unlikely explanation, but something else may still be behind both.',
  inconclusive:
    'Compare enough pairs and some line up by luck, or only because both drifted over the same months. This one cannot be told apart from that yet. More days will show whether it lasts.',
};

function InsightDetail({ insightId }: { insightId: string }): ReactElement {
  const navigation = useNavigation();
  const analysis = useAnalysis();
  const insight = analysis?.insights.find(({ id }) => id === insightId);
  return (
    <Screen title="Insight" toolbar={<CorrelationNote />}>
      {analysis === null && <LoadingState message="Comparing your days" />}
      {analysis !== null && !insight && (
        <EmptyState
          icon="analytics"
          title="This pattern has faded"
          message="With your latest entries, these two no longer move together clearly."
          action={{ label: 'Back to Insights', onPress: navigation.goBack }}
        />
      )}
      {insight && <InsightCard insight={insight} />}
      {insight && (
        <ModuleCard label={`Why “${EVIDENCE_LABELS[insight.evidence]}”`} icon="help-circle">
          <AppText color="secondary">{EVIDENCE_EXPLANATIONS[insight.evidence]}</AppText>
        </ModuleCard>
      )}
      {insight && (
        <ModuleCard label="Reading the chart" icon="analytics">
          <AppText color="secondary">
            Each dot is one day, and equal days overlap. The number r runs from −1 to 1: the further
            it is from 0, the closer the dots keep to the line.
          </AppText>
        </ModuleCard>
      )}
    </Screen>
  );
}

export function InsightDetailScreen({ route }: RouteProps<'InsightDetail'>): ReactElement {
  return (
    <PremiumGate>
      <InsightDetail insightId={route.params.insightId} />
    </PremiumGate>
  );
}
