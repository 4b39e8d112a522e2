import type { Layer } from '../charts/chartDescription';
import { formatDose } from '../doses/formatDose';
import type { TypedDose } from '../doses/injection';
import type { Formatter } from '../format/formatter';
import { toDayNumber, type DateRange, type LocalDate } from '../time/localDate';

/** More lines than this hide the weights, as when a dose differs from day to day. */
const MAX_MARK_COUNT = 12;

export interface MarkedDose extends TypedDose {
  localDate: LocalDate;
  convertedDose: number | null;
}

/** 250 mcg and 0.25 mg are the same amount. */
function isSameAmount(first: MarkedDose, second: MarkedDose): boolean {
  if (first.convertedDose !== null && second.convertedDose !== null) {
    return first.convertedDose === second.convertedDose;
  }
  return first.dose === second.dose && first.unit === second.unit;
}

/** The first of one product's `doses`, and each one whose amount differs from the previous. */
export function listAmountChanges<Dose extends MarkedDose>(doses: Dose[]): Dose[] {
  return doses.filter((dose, index) => {
    const previousDose = doses[index - 1];
    return !previousDose || !isSameAmount(previousDose, dose);
  });
}

/**
 * A tick for each dose in `range`, and a mark wherever the amount changes. `doses` are of one
 * product, oldest first. One from before `range` tells the amount with which the range starts.
 */
export function createDoseLayers(
  doses: MarkedDose[],
  range: DateRange,
  formatter: Formatter,
): Layer[] {
  const positions = doses
    .filter(({ localDate }) => localDate >= range.from)
    .map(({ localDate }) => toDayNumber(localDate));
  if (positions.length === 0) return [];
  const marks = listAmountChanges(doses)
    .slice(-MAX_MARK_COUNT)
    .map((dose) => ({
      x: Math.max(toDayNumber(dose.localDate), toDayNumber(range.from)),
      label: formatDose(formatter, dose),
    }));
  return [
    { type: 'marks', marks },
    { type: 'events', positions, color: 'accent' },
  ];
}
