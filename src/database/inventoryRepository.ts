import { listStockAlerts, type StockAlert } from '../domain/doses/stockStatus';
import { getDueRange } from '../domain/schedules/dueOccurrences';
import { selectProductRecords, type ScheduleRecords } from '../domain/schedules/occurrences';
import { forecastStock, type StockForecast } from '../domain/schedules/stockForecast';
import type { LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { getProduct, listActiveProducts } from './productsRepository';
import { readFutureRecords } from './scheduleRecordsRepository';
import type { Product } from './schema/doses';

export interface InventoryItem {
  product: Product;
  /** Most urgent first. */
  alerts: StockAlert[];
  /** Null if no schedule asks for another dose. */
  forecast: StockForecast | null;
}

/** Starts before `today`, because a dose that is overdue still needs stock. */
function readForecastRecords(database: Database, today: LocalDate): ScheduleRecords {
  return readFutureRecords(database, getDueRange(today).from);
}

function toInventoryItem(
  product: Product,
  records: ScheduleRecords,
  today: LocalDate,
): InventoryItem {
  return {
    product,
    alerts: listStockAlerts(product, today),
    forecast: forecastStock(product, selectProductRecords(records, product.id), today),
  };
}

export function getInventoryItem(database: Database, id: string, today: LocalDate): InventoryItem {
  return toInventoryItem(getProduct(database, id), readForecastRecords(database, today), today);
}

/** Lists the products that have an alert first, each group by name. */
export function listInventory(database: Database, today: LocalDate): InventoryItem[] {
  const records = readForecastRecords(database, today);
  return listActiveProducts(database)
    .map((product) => toInventoryItem(product, records, today))
    .sort((first, second) => Math.sign(second.alerts.length) - Math.sign(first.alerts.length));
}

export function listItemsWithAlerts(database: Database, today: LocalDate): InventoryItem[] {
  const records = readForecastRecords(database, today);
  return listActiveProducts(database)
    .filter((product) => listStockAlerts(product, today).length > 0)
    .map((product) => toInventoryItem(product, records, today));
}
