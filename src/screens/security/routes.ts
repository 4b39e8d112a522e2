export type SecurityRoutes = {
  BackupAndImport: undefined;
  Restore: undefined;
  Privacy: undefined;
};
