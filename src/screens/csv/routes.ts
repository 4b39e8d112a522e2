export type CsvRoutes = {
  CsvImport: undefined;
  CsvExport: undefined;
};
