import { z } from 'zod';
import { getTrailingRange, type DateRange, type LocalDate } from '../time/localDate';

/** In the order of the report's sections. */
export const REPORT_MODULES = [
  'doses',
  'weight',
  'sideEffects',
  'bloodwork',
  'nutrition',
  'sleep',
  'ratings',
  'activity',
  'photos',
] as const;

export type ReportModule = (typeof REPORT_MODULES)[number];

export const MODULE_TITLES: Record<ReportModule, string> = {
  doses: 'Doses',
  weight: 'Weight',
  sideEffects: 'Side effects',
  bloodwork: 'Bloodwork',
  nutrition: 'Food and water',
  sleep: 'Sleep',
  ratings: 'Mood and energy',
  activity: 'Activity',
  photos: 'Photos',
};

export const MAX_NAME_LENGTH = 80;

export interface ReportOptions {
  range: DateRange;
  modules: ReportModule[];
  subjectName: string;
}

export interface ReportFormValues extends DateRange, Omit<ReportOptions, 'range'> {
  /** The number of days up to today, or null for the custom `from` and `to`. */
  presetDayCount: number | null;
}

export function createReportFormSchema(
  today: LocalDate,
): z.ZodType<ReportOptions, ReportFormValues> {
  return z
    .object({
      presetDayCount: z.number().nullable(),
      from: z.iso.date(),
      to: z.iso.date(),
      modules: z.array(z.enum(REPORT_MODULES)).min(1, 'Choose at least one section.'),
      subjectName: z.string().trim().max(MAX_NAME_LENGTH),
    })
    .refine(({ presetDayCount, from, to }) => presetDayCount !== null || from <= to, {
      path: ['to'],
      error: 'Choose a day on or after the start.',
    })
    .transform(({ presetDayCount, from, to, ...options }) => ({
      ...options,
      range: presetDayCount === null ? { from, to } : getTrailingRange(today, presetDayCount),
    }));
}

/** Photos are left out until the user chooses them. */
export function createInitialReportValues(today: LocalDate): ReportFormValues {
  return {
    presetDayCount: 30,
    ...getTrailingRange(today, 30),
    modules: REPORT_MODULES.filter((module) => module !== 'photos'),
    subjectName: '',
  };
}
