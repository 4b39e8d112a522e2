export type TrendsRoutes = {
  MetricHistory: { kind: 'weight' | 'mood' | 'energy' };
  MetricForm: { kind: 'weight' | 'mood' | 'energy'; metricId?: string };
  Sleep: undefined;
  SleepForm: { sleepLogId?: string };
  Activity: undefined;
};
