import type { IconName } from '../../components/Icon';
import type { InsightSeries } from '../../domain/insights/buildInsightSeries';
import type { Tone } from '../../theme/theme';

export const METRIC_STYLES: Record<InsightSeries['kind'], { icon: IconName; tone: Tone }> = {
  sleepDuration: { icon: 'moon', tone: 'sleep' },
  sleepQuality: { icon: 'moon', tone: 'sleep' },
  dose: { icon: 'body', tone: 'accent' },
  steps: { icon: 'footsteps', tone: 'success' },
  kcal: { icon: 'flame', tone: 'success' },
  water: { icon: 'water', tone: 'water' },
  symptomCount: { icon: 'pulse', tone: 'danger' },
  mood: { icon: 'happy', tone: 'warning' },
  energy: { icon: 'flash', tone: 'premium' },
  weightChange: { icon: 'scale', tone: 'accent' },
};
