import type { Formatter } from '../format/formatter';
import type { StockForecast } from '../schedules/stockForecast';
import type { LocalDate } from '../time/localDate';
import { formatDose } from './formatDose';
import { FORM_NAMES, type Packaging, type ProductDetails } from './product';
import { splitHalfLife } from './productForm';
import { scaleQuantity } from './quantities';
import { getUseByDate, type StockAlert } from './stockStatus';

interface ProductStatus {
  product: ProductDetails;
  alerts: StockAlert[];
  forecast: StockForecast | null;
}

/** `2.5 mg/ml`, or null without a strength and a volume. */
function formatConcentration(
  formatter: Formatter,
  { strength, volumeMl, unit }: Packaging,
): string | null {
  if (strength === null || volumeMl === null) return null;
  return `${formatDose(formatter, { dose: scaleQuantity(strength, 1, volumeMl), unit })}/ml`;
}

/** `Pen · 10 mg/ml`, `Capsule · 150 mg each`, `Vial`. */
export function describePackaging(formatter: Formatter, product: Packaging): string {
  const { form, strength, unit } = product;
  const { label } = FORM_NAMES[form];
  if (strength === null) return label;
  const amount = `${formatDose(formatter, { dose: strength, unit })} each`;
  return `${label} · ${formatConcentration(formatter, product) ?? amount}`;
}

/** `5 days`, `36 hours`. */
export function formatHalfLife(formatter: Formatter, hours: number): string {
  const { value, unit } = splitHalfLife(hours);
  return formatter.formatCount(value, unit === 'days' ? 'day' : 'hour');
}

/** `Expired on 31 Dec 2026`, `Use by 2 Feb 2027`, or null without a date. */
function describeUseByDate(
  formatter: Formatter,
  product: ProductDetails,
  today: LocalDate,
): string | null {
  const useByDate = getUseByDate(product);
  if (useByDate === null) return null;
  if (useByDate === today) return 'Use by today';
  const dateText = formatter.formatDate(useByDate, 'medium');
  return useByDate < today ? `Expired on ${dateText}` : `Use by ${dateText}`;
}

/** `2 doses left · lasts until 17 Jan`. */
function describeForecast(
  formatter: Formatter,
  { dosesLeft, lastsUntil }: StockForecast,
  today: LocalDate,
): string {
  if (dosesLeft === 0) return 'Not enough for your next dose';
  const countText = `${formatter.formatCount(dosesLeft, 'dose')} left`;
  if (lastsUntil === null) return countText;
  const isThisYear = lastsUntil.slice(0, 4) === today.slice(0, 4);
  return `${countText} · lasts until ${formatter.formatDate(lastsUntil, isThisYear ? 'short' : 'medium')}`;
}

/** Says how long the stock lasts and when it expires, most urgent first, or null with no such fact. */
export function describeOutlook(
  formatter: Formatter,
  { product, alerts, forecast }: ProductStatus,
  today: LocalDate,
): string | null {
  const forecastText = forecast && describeForecast(formatter, forecast, today);
  const useByText =
    product.quantityOnHand > 0 ? describeUseByDate(formatter, product, today) : null;
  if (alerts.includes('expired')) return useByText;
  if (alerts.includes('expiring')) return [useByText, forecastText].filter(Boolean).join('\n');
  return forecastText ?? useByText;
}

/** Warns of a dose on `doseDate` that is past the use-by date. Null for any other dose. */
export function describeExpiredUse(
  formatter: Formatter,
  product: ProductDetails,
  doseDate: LocalDate,
): string | null {
  const useByDate = getUseByDate(product);
  if (useByDate === null || doseDate <= useByDate) return null;
  return `This product expired on ${formatter.formatDate(useByDate, 'medium')}.`;
}

export function describeStockChange(before: string, after: string): string {
  return before === after ? `Stock stays at ${after}.` : `Stock goes from ${before} to ${after}.`;
}
