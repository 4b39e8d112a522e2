import type { FeatureArea } from '../../navigation/featureArea';
import { InsightDetailScreen } from './InsightDetailScreen';
import { InsightsScreen } from './InsightsScreen';
import { TopInsightCard } from './TopInsightCard';

export const insightsArea: FeatureArea = {
  screens: { Insights: InsightsScreen, InsightDetail: InsightDetailScreen },
  homeCards: { insight: TopInsightCard },
};
