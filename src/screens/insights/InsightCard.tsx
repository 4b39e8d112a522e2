import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Chart } from '../../components/charts/Chart';
import { ModuleCard } from '../../components/ModuleCard';
import type { JournalInsight } from '../../domain/insights/analyzeSeries';
import {
  describeFigures,
  describeInsight,
  EVIDENCE_LABELS,
  getMetricName,
} from '../../domain/insights/describeInsight';
import { createInsightChart } from '../../domain/insights/insightChart';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { METRIC_STYLES } from './metricStyles';

interface InsightChartProps {
  insight: JournalInsight;
  hasAxes: boolean;
}

function InsightChart({ insight, hasAxes }: InsightChartProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const description = useMemo(() => {
    const color = METRIC_STYLES[insight.seriesA.kind].tone;
    return createInsightChart(insight, formatter, { color, hasAxes });
  }, [insight, formatter, hasAxes]);
  if (hasAxes) return <Chart description={description} height={260} />;
  return (
    <View style={styles.plot}>
      <Chart description={description} height={84} />
    </View>
  );
}

interface InsightCardProps {
  insight: JournalInsight;
  /** Without it, the card is the detail view, whose chart has axes. */
  onPress?(): void;
}

/** In a list, only a consistent insight gets a chart. */
export function InsightCard({ insight, onPress }: InsightCardProps): ReactElement {
  const formatter = useFormatter();
  const isConsistent = insight.evidence === 'consistent';
  const isCompact = !isConsistent && onPress !== undefined;
  return (
    <ModuleCard
      {...METRIC_STYLES[insight.seriesA.kind]}
      label={`${getMetricName(insight.seriesA)} · ${getMetricName(insight.seriesB)}`}
      accessory={
        <Badge
          label={EVIDENCE_LABELS[insight.evidence]}
          tone={isConsistent ? 'accent' : 'muted'}
          icon={isConsistent ? 'checkmark' : undefined}
        />
      }
      onPress={onPress}
    >
      <AppText variant={isCompact ? 'bodyStrong' : 'heading'}>{describeInsight(insight)}</AppText>
      {!isCompact && <InsightChart insight={insight} hasAxes={onPress === undefined} />}
      <AppText variant="caption" color="muted">
        {describeFigures(insight, formatter)}
      </AppText>
    </ModuleCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  plot: { padding: SPACING.sm, borderRadius: RADIUS.field, backgroundColor: colors.input },
}));
