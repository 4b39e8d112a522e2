export type FoodRoutes = {
  MealForm: { mealId?: string; localDate?: string; name?: string };
  RepeatMeal: { localDate?: string };
  WaterForm: { waterLogId?: string; localDate?: string };
  QuickWater: undefined;
};
