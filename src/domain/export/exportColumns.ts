import type { InjectionDetails } from '../doses/injection';
import { FORM_NAMES, type ProductDetails } from '../doses/product';
import { SITES } from '../doses/sites';
import type { MealValues } from '../food/meal';
import type { Formatter } from '../format/formatter';
import { roundTo } from '../numbers/roundTo';
import { describeSchedule } from '../schedules/describeSchedule';
import type { ScheduleVersion } from '../schedules/scheduleRule';
import type { SideEffectValues } from '../sideEffects/sideEffect';
import type { Timestamp } from '../time/timestamp';
import { convertFromKg, convertFromMl, type VolumeUnit, type WeightUnit } from '../units/units';
import type { CsvColumns } from './formatCsv';

type Named<Values> = Values & { productName: string };
type Drink = Timestamp & { ml: number };
type Metric = Timestamp & { value: number };

const TIMESTAMP_COLUMNS: CsvColumns<Timestamp> = {
  Date: (record) => record.localDate,
  Time: (record) => record.localTime,
};

export const DOSE_COLUMNS: CsvColumns<Named<InjectionDetails>> = {
  ...TIMESTAMP_COLUMNS,
  Product: (dose) => dose.productName,
  Dose: (dose) => dose.dose,
  Unit: (dose) => dose.unit,
  Site: (dose) => dose.siteCode && SITES[dose.siteCode].label,
  Notes: (dose) => dose.notes,
};

export const INVENTORY_COLUMNS: CsvColumns<ProductDetails> = {
  Product: (product) => product.name,
  Type: (product) => FORM_NAMES[product.form].label,
  Unit: (product) => product.unit,
  Strength: (product) => product.strength,
  'On hand': (product) => product.quantityOnHand,
  'Reorder at': (product) => product.reorderAt,
  'Volume (ml)': (product) => product.volumeMl,
  Expires: (product) => product.expiresOn,
  Opened: (product) => product.openedOn,
  'Use within (days)': (product) => product.useWithinDays,
  'Half-life (hours)': (product) => product.halfLifeHours,
  Notes: (product) => product.notes,
};

export function createScheduleColumns(formatter: Formatter): CsvColumns<Named<ScheduleVersion>> {
  return {
    Product: (schedule) => schedule.productName,
    'First dose': (schedule) => schedule.dose,
    Unit: (schedule) => schedule.unit,
    Repeats: (schedule) => describeSchedule(schedule, formatter),
    Starts: (schedule) => schedule.startsOn,
    Ends: (schedule) => schedule.endsOn,
    'Dose changes': ({ doseChanges, unit }) =>
      doseChanges
        .map(({ dose, startsOn }) => `${formatter.formatInput(dose)} ${unit} from ${startsOn}`)
        .join('; '),
    Status: (schedule) => (schedule.isPaused ? 'Paused' : 'Active'),
  };
}

export const SIDE_EFFECT_COLUMNS: CsvColumns<SideEffectValues> = {
  ...TIMESTAMP_COLUMNS,
  Symptom: (sideEffect) => sideEffect.symptom,
  'Severity (1-5)': (sideEffect) => sideEffect.severity,
  'Duration (min)': (sideEffect) => sideEffect.durationMin,
  Notes: (sideEffect) => sideEffect.notes,
};

export const MEAL_COLUMNS: CsvColumns<MealValues> = {
  ...TIMESTAMP_COLUMNS,
  Meal: (meal) => meal.name,
  'Calories (kcal)': (meal) => meal.kcal,
  'Protein (g)': (meal) => meal.proteinG,
  'Carbs (g)': (meal) => meal.carbsG,
  'Fat (g)': (meal) => meal.fatG,
};

export function createWaterColumns(unit: VolumeUnit): CsvColumns<Drink> {
  return {
    ...TIMESTAMP_COLUMNS,
    [`Water (${unit})`]: ({ ml }: Drink) => roundTo(convertFromMl(ml, unit), 1),
  };
}

export function createWeightColumns(unit: WeightUnit): CsvColumns<Metric> {
  return {
    ...TIMESTAMP_COLUMNS,
    [`Weight (${unit})`]: ({ value }: Metric) => roundTo(convertFromKg(value, unit), 2),
  };
}

export function createRatingColumns(name: string): CsvColumns<Metric> {
  return { ...TIMESTAMP_COLUMNS, [`${name} (1-5)`]: ({ value }: Metric) => value };
}

export const SLEEP_COLUMNS: CsvColumns<
  Timestamp & { bedLocalDate: string; bedLocalTime: string; durationMin: number; quality: number }
> = {
  'Bed date': (sleep) => sleep.bedLocalDate,
  'Bed time': (sleep) => sleep.bedLocalTime,
  'Wake date': (sleep) => sleep.localDate,
  'Wake time': (sleep) => sleep.localTime,
  'Duration (min)': (sleep) => sleep.durationMin,
  'Quality (1-5)': (sleep) => sleep.quality,
};

export const ACTIVITY_COLUMNS: CsvColumns<{
  localDate: string;
  steps: number | null;
  activeKcal: number | null;
  workouts: { type: string; minutes: number }[];
}> = {
  Date: (day) => day.localDate,
  Steps: (day) => day.steps,
  'Active energy (kcal)': ({ activeKcal }) => activeKcal && roundTo(activeKcal, 1),
  Workouts: ({ workouts }) =>
    workouts.map(({ type, minutes }) => `${type} ${Math.round(minutes)} min`).join('; '),
};

export const BLOODWORK_COLUMNS: CsvColumns<{
  localDate: string;
  labName: string | null;
  name: string;
  comparator: string | null;
  value: number;
  unit: string;
  refLow: number | null;
  refHigh: number | null;
}> = {
  Date: (result) => result.localDate,
  Lab: (result) => result.labName,
  Marker: (result) => result.name,
  Comparator: (result) => result.comparator,
  Value: (result) => result.value,
  Unit: (result) => result.unit,
  'Reference low': (result) => result.refLow,
  'Reference high': (result) => result.refHigh,
};
