import { listStockAlerts, type StockAlert } from '../domain/doses/stockStatus';
import type { StockForecast } from '../domain/schedules/stockForecast';
import type { LocalDate } from '../domain/time/localDate';
import type { Database } from './database';
import { getProduct, listActiveProducts } from './productsRepository';
import type { Product } from './schema/doses';
import { getStockForecast } from './stockForecastRepository';

export interface InventoryItem {
  product: Product;
  /** Most urgent first. */
  alerts: StockAlert[];
  forecast: StockForecast | null;
}

function toInventoryItem(database: Database, product: Product, today: LocalDate): InventoryItem {
  return {
    product,
    alerts: listStockAlerts(product, today),
    forecast: getStockForecast(database, product, today),
  };
}

export function getInventoryItem(database: Database, id: string, today: LocalDate): InventoryItem {
  return toInventoryItem(database, getProduct(database, id), today);
}

export function listInventory(database: Database, today: LocalDate): InventoryItem[] {
  return listActiveProducts(database).map((product) => toInventoryItem(database, product, today));
}

export function listItemsWithAlerts(database: Database, today: LocalDate): InventoryItem[] {
  return listActiveProducts(database)
    .filter((product) => listStockAlerts(product, today).length > 0)
    .map((product) => toInventoryItem(database, product, today));
}
