import type { FeatureArea } from '../../navigation/featureArea';
import { FoodScreen } from './FoodScreen';
import { MealFormScreen } from './meals/MealFormScreen';
import { NutritionHomeCard } from './meals/NutritionHomeCard';
import { RepeatMealScreen } from './meals/RepeatMealScreen';
import { QuickWaterScreen } from './water/QuickWaterScreen';
import { WaterFormScreen } from './water/WaterFormScreen';
import { WaterHomeCard } from './water/WaterHomeCard';
import { WaterSettingsCard } from './water/WaterSettingsCard';

export const foodArea: FeatureArea = {
  screens: {
    MealForm: MealFormScreen,
    RepeatMeal: RepeatMealScreen,
    WaterForm: WaterFormScreen,
    QuickWater: QuickWaterScreen,
  },
  tabs: { Food: FoodScreen },
  homeCards: { nutrition: NutritionHomeCard, water: WaterHomeCard },
  settingsSections: [WaterSettingsCard],
};
