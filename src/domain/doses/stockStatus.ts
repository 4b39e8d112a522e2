import { addDays, countDaysBetween, type LocalDate } from '../time/localDate';
import type { ProductDetails } from './product';
import { addQuantities, subtractQuantity } from './quantities';

const EXPIRY_NOTICE_DAYS = 7;

/** In order of urgency. */
export const STOCK_ALERTS = ['expired', 'low', 'expiring'] as const;
export const STOCK_ADJUSTMENTS = ['restock', 'discard', 'recount'] as const;

export type StockAlert = (typeof STOCK_ALERTS)[number];
export type StockAdjustment = (typeof STOCK_ADJUSTMENTS)[number];

type Expiry = Pick<ProductDetails, 'expiresOn' | 'openedOn' | 'useWithinDays'>;
type Stock = Pick<ProductDetails, 'quantityOnHand' | 'reorderAt'>;

/** Returns the earlier of the expiry date and the end of the use-within period. */
export function getUseByDate({ expiresOn, openedOn, useWithinDays }: Expiry): LocalDate | null {
  if (openedOn === null || useWithinDays === null) return expiresOn;
  const periodEnd = addDays(openedOn, useWithinDays);
  return expiresOn !== null && expiresOn < periodEnd ? expiresOn : periodEnd;
}

/** Lists the alerts that apply, most urgent first. A product with no stock has nothing to expire. */
export function listStockAlerts(product: Stock & Expiry, today: LocalDate): StockAlert[] {
  const useByDate = product.quantityOnHand > 0 ? getUseByDate(product) : null;
  const daysLeft = useByDate === null ? Infinity : countDaysBetween(today, useByDate);
  const isActive: Record<StockAlert, boolean> = {
    expired: daysLeft < 0,
    low: product.reorderAt !== null && product.quantityOnHand <= product.reorderAt,
    expiring: daysLeft >= 0 && daysLeft <= EXPIRY_NOTICE_DAYS,
  };
  return STOCK_ALERTS.filter((alert) => isActive[alert]);
}

/** Returns the stock after `adjustment`. For a recount, `amount` is the counted stock. */
export function getAdjustedQuantity(
  quantityOnHand: number,
  adjustment: StockAdjustment,
  amount: number,
): number {
  switch (adjustment) {
    case 'restock':
      return addQuantities(quantityOnHand, amount);
    case 'discard':
      return subtractQuantity(quantityOnHand, amount);
    case 'recount':
      return amount;
  }
}
