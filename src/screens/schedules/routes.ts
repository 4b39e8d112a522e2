export type SchedulesRoutes = {
  Schedules: undefined;
  ScheduleForm: { scheduleId?: string; productId?: string };
  RecentOccurrences: undefined;
};
