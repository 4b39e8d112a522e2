import type { SiteCode } from '../../domain/doses/sites';
import type { StockAdjustment } from '../../domain/doses/stockStatus';

export type DosesRoutes = {
  Inventory: undefined;
  Product: { productId: string };
  ProductForm: { productId?: string };
  StockForm: { productId: string; adjustment: StockAdjustment };
  DoseForm: {
    injectionId?: string;
    productId?: string;
    siteCode?: SiteCode;
    scheduleId?: string;
    scheduledFor?: string;
  };
  SiteSettings: undefined;
};
