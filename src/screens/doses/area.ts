import type { FeatureArea } from '../../navigation/featureArea';
import { DoseFormScreen } from './doseForm/DoseFormScreen';
import { DosesScreen } from './DosesScreen';
import { InventoryScreen } from './inventory/InventoryScreen';
import { ProductFormScreen } from './inventory/ProductFormScreen';
import { ProductScreen } from './inventory/ProductScreen';
import { StockAlertsCard } from './inventory/StockAlertsCard';
import { StockFormScreen } from './inventory/StockFormScreen';
import { SiteSettingsScreen } from './SiteSettingsScreen';

export const dosesArea: FeatureArea = {
  screens: {
    Inventory: InventoryScreen,
    Product: ProductScreen,
    ProductForm: ProductFormScreen,
    StockForm: StockFormScreen,
    DoseForm: DoseFormScreen,
    SiteSettings: SiteSettingsScreen,
  },
  tabs: { Doses: DosesScreen },
  homeCards: { stockAlerts: StockAlertsCard },
};
