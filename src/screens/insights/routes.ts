export type InsightsRoutes = {
  Insights: undefined;
};
