import { forecastStock, type StockForecast } from '../domain/schedules/stockForecast';
import type { LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { readFutureRecords } from './occurrencesRepository';
import type { Product } from './schema/doses';

/** Returns null if no schedule asks for another dose of `product`. */
export function getStockForecast(
  database: Database,
  product: Product,
  today: LocalDate,
): StockForecast | null {
  const records = readFutureRecords(database, today, product.id);
  return forecastStock(product, records, today);
}
