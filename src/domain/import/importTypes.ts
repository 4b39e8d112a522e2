import type { DoseUnit } from '../doses/doseUnits';
import type { SiteCode } from '../doses/sites';
import type { LocalDate } from '../time/localDate';
import type { LocalTime } from '../time/timestamp';
import type { WeightUnit } from '../units/units';

export type DateOrder = 'dmy' | 'mdy';

/** Each option applies only where the file itself leaves the answer open. */
export interface ImportOptions {
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
}

export interface FileDateTime {
  localDate: LocalDate;
  /** Null if the file gives only a date. */
  localTime: LocalTime | null;
  /** True if the file states the date and time in UTC instead of the user's time zone. */
  isUtc: boolean;
}

export interface FileEntry extends FileDateTime {
  lineNumber: number;
}

export interface InjectionEntry extends FileEntry {
  productName: string;
  dose: number;
  unit: DoseUnit;
  siteCode: SiteCode | null;
  notes: string;
}

export interface WeightEntry extends FileEntry {
  weightKg: number;
}

export interface SideEffectEntry extends FileEntry {
  symptom: string;
  severity: number;
  notes: string;
}

export interface NutritionEntry extends FileEntry {
  kcal: number | null;
  proteinG: number | null;
  carbsG: number | null;
  fatG: number | null;
}

export interface WaterEntry extends FileEntry {
  ml: number;
}

export type WaterUnit = 'ml' | 'l' | 'oz';

/** A daily water total as the file writes it. Its unit decides whether `1.500` is 1.5 or 1500. */
export interface WaterCell extends FileEntry {
  text: string;
}

/** A row, or one value in it, that is not imported. `reason` is in the user's words. */
export interface SkippedEntry {
  lineNumber: number;
  reason: string;
}

export interface ParsedFile {
  status: 'parsed';
  injections: InjectionEntry[];
  weights: WeightEntry[];
  sideEffects: SideEffectEntry[];
  nutritionTotals: NutritionEntry[];
  waterTotals: WaterEntry[];
  /** The totals of a Water column that names no unit. `applyWaterUnit` converts them. */
  unitlessWaterCells: WaterCell[];
  skippedEntries: SkippedEntry[];
  /** The columns that hold values which the import does not use. */
  ignoredColumnNames: string[];
}

export interface AmbiguousCell {
  lineNumber: number;
  text: string;
}

/** For each option that must be supplied, the first cell that depends on it. */
export type ImportQuestions = Record<keyof ImportOptions, AmbiguousCell | null>;

export interface RejectedFile {
  status: 'rejected';
  /** In the user's words. */
  reason: string;
}

export type ParseResult =
  ParsedFile | { status: 'needs-options'; questions: ImportQuestions } | RejectedFile;
