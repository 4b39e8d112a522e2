export type ReportRoutes = {
  Report: undefined;
};
