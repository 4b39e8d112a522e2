import type { ComponentType } from 'react';
import type { HomeCardId } from '../../domain/settings/homeCards';
import { StockAlertsCard } from '../doses/inventory/StockAlertsCard';
import { NutritionHomeCard } from '../food/meals/NutritionHomeCard';
import { WaterHomeCard } from '../food/water/WaterHomeCard';
import { TopInsightCard } from '../insights/TopInsightCard';
import { NextDoseCard } from '../schedules/nextDose/NextDoseCard';
import { StepsHomeCard } from '../trends/activity/StepsHomeCard';
import { MoodHomeCard, EnergyHomeCard } from '../trends/metrics/RatingHomeCard';
import { WeightHomeCard } from '../trends/metrics/WeightHomeCard';
import { SleepHomeCard } from '../trends/sleep/SleepHomeCard';

export const HOME_CARDS: Record<HomeCardId, { label: string; Card: ComponentType }> = {
  nextDose: { label: 'Next dose', Card: NextDoseCard },
  stockAlerts: { label: 'Stock alerts', Card: StockAlertsCard },
  nutrition: { label: 'Nutrition', Card: NutritionHomeCard },
  water: { label: 'Water', Card: WaterHomeCard },
  weight: { label: 'Weight', Card: WeightHomeCard },
  mood: { label: 'Mood', Card: MoodHomeCard },
  energy: { label: 'Energy', Card: EnergyHomeCard },
  sleep: { label: 'Sleep', Card: SleepHomeCard },
  steps: { label: 'Steps', Card: StepsHomeCard },
  insight: { label: 'Top insight', Card: TopInsightCard },
};
