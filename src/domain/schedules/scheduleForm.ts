import { z } from 'zod';
import { getDisplayUnit, listConvertibleUnits } from '../doses/convertDose';
import type { DoseUnit } from '../doses/doseUnits';
import { amountSchema, type Packaging } from '../doses/product';
import type { Formatter } from '../format/formatter';
import { createDecimalSchema } from '../numbers/decimalSchemas';
import { getWeekday, type LocalDate } from '../time/localDate';
import type { LocalTime } from '../time/timestamp';
import { getDoseOnDate, type Recurrence, type ScheduleRule } from './scheduleRule';

export const MAX_DOSE_CHANGE_COUNT = 24;
export const MAX_TIME_COUNT = 4;

const DEFAULT_TIME = '09:00';
const ADDED_TIMES = ['21:00', '15:00', '12:00', DEFAULT_TIME];
const MAX_INTERVAL_DAYS = 365;
const MAX_CYCLE_WEEKS = 52;
const INTERVAL_MESSAGE = `Enter whole or half days, from 1 to ${MAX_INTERVAL_DAYS}.`;
const WEEKS_MESSAGE = `Enter 1 to ${MAX_CYCLE_WEEKS} whole weeks.`;

export interface ScheduleFormValues {
  productId: string | null;
  dose: string;
  unit: DoseUnit;
  recurrenceKind: Recurrence['kind'];
  weekdays: number[];
  intervalDays: string;
  /** Each time is saved as a schedule of its own. */
  times: LocalTime[];
  startsOn: LocalDate;
  endsOn: LocalDate | null;
  hasCycle: boolean;
  onWeeks: string;
  offWeeks: string;
  doseChanges: { startsOn: LocalDate | null; dose: string }[];
}

export type ProductRule = ScheduleRule & { productId: string };

type FormProduct = Packaging & { id: string };

export function getNewScheduleValues(
  product: FormProduct | undefined,
  today: LocalDate,
): ScheduleFormValues {
  return {
    productId: product?.id ?? null,
    dose: '',
    unit: product ? getDisplayUnit(product) : 'mg',
    recurrenceKind: 'weekdays',
    weekdays: [getWeekday(today)],
    intervalDays: '',
    times: [DEFAULT_TIME],
    startsOn: today,
    endsOn: null,
    hasCycle: false,
    onWeeks: '',
    offWeeks: '',
    doseChanges: [],
  };
}

/** Shows today's dose and only the changes to come. A past change would override an edited dose. */
export function getEditedScheduleValues(
  schedule: ProductRule,
  today: LocalDate,
  { formatInput }: Formatter,
): ScheduleFormValues {
  const { productId, unit, recurrence, time, startsOn, endsOn, cycle } = schedule;
  return {
    productId,
    dose: formatInput(getDoseOnDate(schedule, today)),
    unit,
    recurrenceKind: recurrence.kind,
    weekdays: recurrence.kind === 'weekdays' ? recurrence.weekdays : [],
    intervalDays: formatInput(recurrence.kind === 'interval' ? recurrence.intervalDays : null),
    times: [time],
    startsOn,
    endsOn,
    hasCycle: cycle !== null,
    onWeeks: formatInput(cycle?.onWeeks ?? null),
    offWeeks: formatInput(cycle?.offWeeks ?? null),
    doseChanges: schedule.doseChanges
      .filter((change) => change.startsOn > today)
      .map((change) => ({ startsOn: change.startsOn, dose: formatInput(change.dose) })),
  };
}

/** Returns `times` with one more, which differs from them while they are fewer than `MAX_TIME_COUNT`. */
export function appendTime(times: LocalTime[]): LocalTime[] {
  return [...times, ADDED_TIMES.find((time) => !times.includes(time)) ?? DEFAULT_TIME];
}

/** Gives one rule for each time. Hidden fields are not validated, and keep their text. */
export function createScheduleSchema(
  products: FormProduct[],
  today: LocalDate,
  { locale }: Formatter,
): z.ZodType<ProductRule[], ScheduleFormValues> {
  const separator = locale.decimalSeparator;
  const doseSchema = createDecimalSchema(separator, 'Enter a dose.').pipe(amountSchema);
  const intervalSchema = createDecimalSchema(separator, INTERVAL_MESSAGE).refine(
    (days) => Number.isInteger(days * 2) && days >= 1 && days <= MAX_INTERVAL_DAYS,
    INTERVAL_MESSAGE,
  );
  const weeksSchema = createDecimalSchema(separator, WEEKS_MESSAGE).refine(
    (weeks) => Number.isInteger(weeks) && weeks >= 1 && weeks <= MAX_CYCLE_WEEKS,
    WEEKS_MESSAGE,
  );

  return z.custom<ScheduleFormValues>().transform((values, context) => {
    function rejectField(path: PropertyKey[], message: string | undefined): never {
      context.addIssue({ code: 'custom', path, message });
      return z.NEVER;
    }

    function parseField(path: PropertyKey[], schema: z.ZodType<number>, text: string): number {
      const result = schema.safeParse(text);
      return result.success ? result.data : rejectField(path, result.error.issues[0]?.message);
    }

    function parseRecurrence(): Recurrence {
      const { recurrenceKind: kind, weekdays, intervalDays } = values;
      if (kind === 'interval') {
        return { kind, intervalDays: parseField(['intervalDays'], intervalSchema, intervalDays) };
      }
      if (weekdays.length === 0) return rejectField(['weekdays'], 'Choose at least one day.');
      return { kind, weekdays };
    }

    function parseChangeDate(date: LocalDate | null, index: number): LocalDate {
      const path = ['doseChanges', index, 'startsOn'];
      const previousDate = values.doseChanges[index - 1]?.startsOn;
      if (date === null || date <= today) return rejectField(path, 'Choose a date after today.');
      if (date <= values.startsOn) return rejectField(path, 'Choose a date after the start.');
      if (previousDate && date <= previousDate) {
        return rejectField(path, 'Choose a date after the change above.');
      }
      return date;
    }

    const { unit, times, startsOn, endsOn } = values;
    const product = products.find(({ id }) => id === values.productId);
    if (product && !listConvertibleUnits(product).includes(unit)) {
      rejectField(['unit'], 'Choose a unit.');
    }
    if (endsOn !== null && endsOn < startsOn) {
      rejectField(['endsOn'], 'The end cannot be before the start.');
    }
    if (new Set(times).size < times.length) rejectField(['times'], 'Choose different times.');
    const rule = {
      productId: product?.id ?? rejectField(['productId'], 'Choose a product.'),
      dose: parseField(['dose'], doseSchema, values.dose),
      unit,
      recurrence: parseRecurrence(),
      startsOn,
      endsOn,
      cycle: values.hasCycle
        ? {
            onWeeks: parseField(['onWeeks'], weeksSchema, values.onWeeks),
            offWeeks: parseField(['offWeeks'], weeksSchema, values.offWeeks),
          }
        : null,
      doseChanges: values.doseChanges.map((change, index) => ({
        startsOn: parseChangeDate(change.startsOn, index),
        dose: parseField(['doseChanges', index, 'dose'], doseSchema, change.dose),
      })),
    };
    return times.map((time) => ({ ...rule, time }));
  });
}
