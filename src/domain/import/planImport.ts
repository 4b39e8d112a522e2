import { convertDose } from '../doses/convertDose';
import { PRODUCT_UNITS } from '../doses/doseUnits';
import type { TypedDose } from '../doses/injection';
import type { ProductDetails } from '../doses/product';
import type { DateRange, LocalDate } from '../time/localDate';
import { hasName, indexActiveProductIds, toNameKey, type SavedProduct } from './productNames';
import { removeDuplicates, type WallClock } from './removeDuplicates';
import type { ImportKind, ImportValues, ValidatedFile } from './validateEntries';

type SavedDose = WallClock & TypedDose & { productId: string; convertedDose: number | null };

/** The journal's products, and its records in the file's date range. */
export interface SavedRecords {
  products: SavedProduct[];
  injections: SavedDose[];
  weights: (WallClock & { value: number })[];
  sideEffects: (WallClock & { symptom: string })[];
  mealDates: LocalDate[];
  waterDates: LocalDate[];
}

export interface ImportPlan {
  newRecords: { [Kind in ImportKind]: ImportValues[Kind][] };
  newProducts: ProductDetails[];
  newRecordCount: number;
  duplicateCount: number;
  /** The range of the new records. Null if there are none. */
  dateRange: DateRange | null;
}

const IMPORT_KINDS: ImportKind[] = ['injections', 'weights', 'sideEffects', 'meals', 'waterTotals'];
/** Covers the rounding of an export, and is below the 0.1 lb (0.045 kg) that a scale shows. */
const WEIGHT_TOLERANCE_KG = 0.02;

function getDateRange(records: WallClock[]): DateRange | null {
  const dates = records.map(({ localDate }) => localDate).sort();
  const [from] = dates;
  return from ? { from, to: dates[dates.length - 1] ?? from } : null;
}

function listFileRecords(file: ValidatedFile): WallClock[] {
  return IMPORT_KINDS.flatMap((kind) => file[kind].map(({ values }) => values));
}

export function getFileDateRange(file: ValidatedFile): DateRange | null {
  return getDateRange(listFileRecords(file));
}

/** A daily total would count the day's own entries twice, so it needs a day without any. */
function keepEmptyDays<Values extends WallClock>(
  candidates: { values: Values }[],
  savedDates: LocalDate[],
): Values[] {
  const dates = new Set(savedDates);
  return candidates.map(({ values }) => values).filter(({ localDate }) => !dates.has(localDate));
}

/** The product has no stock and no threshold, so that it raises no alert. */
function createProduct({ productName, unit }: ImportValues['injections']): ProductDetails {
  return {
    name: productName,
    form: unit === 'capsules' ? 'capsule' : 'other',
    unit: PRODUCT_UNITS.find((productUnit) => productUnit === unit) ?? 'mg',
    strength: null,
    volumeMl: null,
    quantityOnHand: 0,
    reorderAt: null,
    expiresOn: null,
    openedOn: null,
    useWithinDays: null,
    halfLifeHours: null,
    notes: '',
  };
}

function listNewProducts(
  injections: ImportValues['injections'][],
  products: SavedProduct[],
): ProductDetails[] {
  const knownKeys = new Set(indexActiveProductIds(products).keys());
  const newProducts: ProductDetails[] = [];
  for (const injection of injections) {
    const key = toNameKey(injection.productName);
    if (!knownKeys.has(key)) newProducts.push(createProduct(injection));
    knownKeys.add(key);
  }
  return newProducts;
}

/** Another app can log in mg what the user logged here in mcg or syringe units. */
function isSameAmount(typedDose: TypedDose, saved: SavedDose, product: SavedProduct): boolean {
  if (typedDose.unit === saved.unit) return typedDose.dose === saved.dose;
  return saved.convertedDose !== null && convertDose(typedDose, product) === saved.convertedDose;
}

export function planImport(file: ValidatedFile, saved: SavedRecords): ImportPlan {
  const productsById = new Map(saved.products.map((product) => [product.id, product]));
  const newRecords = {
    injections: removeDuplicates(file.injections, saved.injections, (values, record) => {
      const product = productsById.get(record.productId);
      return (
        product !== undefined &&
        hasName(product, values.productName) &&
        isSameAmount(values, record, product)
      );
    }),
    weights: removeDuplicates(
      file.weights,
      saved.weights,
      (values, record) => Math.abs(values.value - record.value) <= WEIGHT_TOLERANCE_KG,
    ),
    sideEffects: removeDuplicates(
      file.sideEffects,
      saved.sideEffects,
      (values, record) => toNameKey(values.symptom) === toNameKey(record.symptom),
    ),
    meals: keepEmptyDays(file.meals, saved.mealDates),
    waterTotals: keepEmptyDays(file.waterTotals, saved.waterDates),
  };
  const allNewRecords = IMPORT_KINDS.flatMap((kind): WallClock[] => newRecords[kind]);
  return {
    newRecords,
    newProducts: listNewProducts(newRecords.injections, saved.products),
    newRecordCount: allNewRecords.length,
    duplicateCount: listFileRecords(file).length - allNewRecords.length,
    dateRange: getDateRange(allNewRecords),
  };
}
