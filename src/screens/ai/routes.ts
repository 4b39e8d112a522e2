export type AiRoutes = {
  MealScanner: { localDate?: string };
  Assistant: undefined;
};
