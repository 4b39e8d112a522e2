import type { MetricKind } from '../../domain/progress/bodyMetric';

/** The range with which a history opens. */
type RangeParams = { dayCount?: number };

export type TrendsRoutes = {
  MetricHistory: RangeParams & { kind: MetricKind };
  MetricForm: { kind: MetricKind; metricId?: string };
  Sleep: RangeParams | undefined;
  SleepForm: { sleepLogId?: string };
  Activity: RangeParams | undefined;
  HealthSettings: undefined;
};
