import type { Database } from '../../../database/database';
import {
  findPrefillDose,
  findRequestedOccurrence,
  listLikelyProductIds,
} from '../../../database/doseEntryRepository';
import { getLastSiteUses } from '../../../database/injectionsRepository';
import type { Injection, Product } from '../../../database/schema/doses';
import { getDoseFields, type DoseFormValues } from '../../../domain/doses/doseForm';
import { needsSite } from '../../../domain/doses/product';
import { suggestSite } from '../../../domain/doses/rotation';
import type { SiteCode } from '../../../domain/doses/sites';
import type { Formatter } from '../../../domain/format/formatter';
import { pickTimestamp, type Timestamp } from '../../../domain/time/timestamp';
import type { RootRoutes } from '../../../navigation/routes';

export interface DoseFormSource {
  params: RootRoutes['DoseForm'];
  /** The dose to edit. Null for a new one. */
  injection: Injection | null;
  products: [Product, ...Product[]];
}

/** Takes the first of `preferredIds` that is available. A tap on the map implies an injectable. */
function chooseProduct(
  { params, products }: DoseFormSource,
  preferredIds: (string | undefined)[],
): Product {
  const candidates = params.siteCode ? products.filter(needsSite) : products;
  const preferred = preferredIds.flatMap((id) => candidates.filter((product) => product.id === id));
  return preferred[0] ?? candidates[0] ?? products[0];
}

export function readInitialValues(
  database: Database,
  source: DoseFormSource,
  context: { formatter: Formatter; now: Timestamp; disabledSites: SiteCode[] },
): DoseFormValues {
  const { params, injection } = source;
  const { formatter, now, disabledSites } = context;
  if (injection) {
    const { productId, unit, siteCode, notes } = injection;
    const dose = formatter.formatInput(injection.dose);
    return { productId, dose, unit, siteCode, notes, timestamp: pickTimestamp(injection) };
  }

  const occurrence = findRequestedOccurrence(database, params, now.localDate);
  const product = chooseProduct(source, [
    occurrence?.productId,
    params.productId,
    ...listLikelyProductIds(database, now),
  ]);
  const prefillDose =
    occurrence?.productId === product.id ? occurrence : findPrefillDose(database, product.id, now);
  return {
    productId: product.id,
    ...getDoseFields(formatter, product, prefillDose),
    siteCode: params.siteCode ?? suggestSite(getLastSiteUses(database), disabledSites),
    timestamp: now,
    notes: '',
  };
}
