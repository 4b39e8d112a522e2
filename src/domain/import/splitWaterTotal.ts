import type { Timestamp } from '../time/timestamp';
import { DRINK_LIMITS_ML } from '../units/measurementSchemas';

export type WaterAmount = Timestamp & { ml: number };

/** Divides a day's total into equal entries that are within the limit of one drink. */
export function splitWaterTotal(total: WaterAmount): WaterAmount[] {
  const entryCount = Math.ceil(total.ml / DRINK_LIMITS_ML.max);
  return Array.from({ length: entryCount }, () => ({ ...total, ml: total.ml / entryCount }));
}
