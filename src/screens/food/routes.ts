export type FoodRoutes = {
  MealForm: { mealId?: string; localDate?: string };
  WaterForm: { waterLogId?: string; localDate?: string };
};
