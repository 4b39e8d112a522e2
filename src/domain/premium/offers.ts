import { PRODUCT_IDS } from '../../../functions/src/contract';
import type { StoreOffer } from '../../../modules/store-billing/types';

export type OfferId = keyof typeof PRODUCT_IDS;

export interface Offer extends StoreOffer {
  id: OfferId;
  /** Null unless the store says that this user is eligible for a free trial. */
  trialDayCount: number | null;
}

const OFFER_IDS: OfferId[] = ['yearly', 'monthly'];
const DAYS_PER_UNIT: Record<string, number> = { D: 1, W: 7 };

/** Parses an ISO 8601 duration in days or weeks. Other units have no exact length and give null. */
function parseDayCount(duration: string): number | null {
  const [, count, unit = ''] = /^P(\d+)([DW])$/.exec(duration) ?? [];
  return Number(count) * (DAYS_PER_UNIT[unit] ?? 0) || null;
}

/** Selects one offer per product, yearly first: its free trial if eligible, else its base plan. */
export function selectOffers(storeOffers: StoreOffer[]): Offer[] {
  return OFFER_IDS.flatMap((id) => {
    const offers = storeOffers
      .filter(({ productId }) => productId === PRODUCT_IDS[id])
      .map((offer) => ({ ...offer, id, trialDayCount: parseDayCount(offer.trialPeriod) }));
    return offers.find(({ trialDayCount }) => trialDayCount !== null) ?? offers[0] ?? [];
  });
}

export function formatMonthlyPrice(yearlyOffer: Offer, languageTag: string): string {
  const format = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: yearlyOffer.currencyCode,
  });
  return format.format(yearlyOffer.price / 12);
}

/** `formatTrialEnd` receives the trial's length in days and returns its last date as text. */
export function describeTerms(offer: Offer, formatTrialEnd: (dayCount: number) => string): string {
  const price = `${offer.displayPrice} a ${offer.id === 'yearly' ? 'year' : 'month'}`;
  const charge =
    offer.trialDayCount === null
      ? price
      : `Free until ${formatTrialEnd(offer.trialDayCount)}, then ${price}`;
  return `${charge}. Renews automatically until you cancel in your store account.`;
}
