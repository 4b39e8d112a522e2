import type { ComponentType } from 'react';
import type { IconName } from '../../components/Icon';
import type { HomeCardId } from '../../domain/settings/homeCards';
import type { Tone } from '../../theme/theme';
import { StockAlertsCard } from '../doses/inventory/StockAlertsCard';
import { NutritionHomeCard } from '../food/meals/NutritionHomeCard';
import { WaterHomeCard } from '../food/water/WaterHomeCard';
import { TopInsightCard } from '../insights/TopInsightCard';
import { NextDoseCard } from '../schedules/nextDose/NextDoseCard';
import { StepsHomeCard } from '../trends/activity/StepsHomeCard';
import { MoodHomeCard, EnergyHomeCard } from '../trends/metrics/RatingHomeCard';
import { WeightHomeCard } from '../trends/metrics/WeightHomeCard';
import { SleepHomeCard } from '../trends/sleep/SleepHomeCard';

interface HomeCard {
  label: string;
  icon: IconName;
  tone: Tone;
  Card: ComponentType;
}

export const HOME_CARDS: Record<HomeCardId, HomeCard> = {
  nextDose: { label: 'Next dose', icon: 'time', tone: 'accent', Card: NextDoseCard },
  stockAlerts: {
    label: 'Stock alerts',
    icon: 'alert-circle',
    tone: 'warning',
    Card: StockAlertsCard,
  },
  nutrition: { label: 'Nutrition', icon: 'flame', tone: 'success', Card: NutritionHomeCard },
  water: { label: 'Water', icon: 'water', tone: 'water', Card: WaterHomeCard },
  weight: { label: 'Weight', icon: 'scale', tone: 'accent', Card: WeightHomeCard },
  mood: { label: 'Mood', icon: 'happy', tone: 'warning', Card: MoodHomeCard },
  energy: { label: 'Energy', icon: 'flash', tone: 'premium', Card: EnergyHomeCard },
  sleep: { label: 'Sleep', icon: 'moon', tone: 'sleep', Card: SleepHomeCard },
  steps: { label: 'Steps', icon: 'footsteps', tone: 'success', Card: StepsHomeCard },
  insight: { label: 'Top insight', icon: 'analytics', tone: 'premium', Card: TopInsightCard },
};
