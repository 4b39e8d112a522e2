/** Each module is one file. */
export const EXPORT_MODULES = [
  'doses',
  'inventory',
  'schedules',
  'sideEffects',
  'meals',
  'water',
  'weight',
  'mood',
  'energy',
  'sleep',
  'activity',
  'bloodwork',
] as const;

export type ExportModule = (typeof EXPORT_MODULES)[number];

export function getExportFileName(module: ExportModule, today: string): string {
  return `ampoule-${module.replace(/[A-Z]/g, '-$&').toLowerCase()}-${today}.csv`;
}
