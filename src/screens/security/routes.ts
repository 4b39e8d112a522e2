export type SecurityRoutes = {
  BackupAndImport: undefined;
  CreateBackup: undefined;
  Restore: undefined;
  Privacy: undefined;
};
