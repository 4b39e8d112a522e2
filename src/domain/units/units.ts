export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const VOLUME_UNITS = ['ml', 'oz'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export interface DisplayUnits {
  weightUnit: WeightUnit;
  volumeUnit: VolumeUnit;
}

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
/** `oz` is the US fluid ounce. */
const ML_PER_UNIT: Record<VolumeUnit, number> = { ml: 1, oz: 29.5735295625 };

export function convertToKg(value: number, unit: WeightUnit): number {
  return value * KG_PER_UNIT[unit];
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

export function convertToMl(value: number, unit: VolumeUnit): number {
  return value * ML_PER_UNIT[unit];
}

export function convertFromMl(volumeMl: number, unit: VolumeUnit): number {
  return volumeMl / ML_PER_UNIT[unit];
}
