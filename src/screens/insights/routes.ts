export type InsightsRoutes = {
  Insights: undefined;
  InsightDetail: { insightId: string };
};
