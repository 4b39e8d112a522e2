import type { StockAdjustment } from '../../../domain/doses/stockStatus';

interface AdjustmentText {
  title: string;
  fieldLabel: string;
  saveLabel: string;
}

export const ADJUSTMENT_TEXTS: Record<StockAdjustment, AdjustmentText> = {
  restock: { title: 'Restock', fieldLabel: 'Amount to add', saveLabel: 'Add to stock' },
  discard: { title: 'Discard', fieldLabel: 'Amount to discard', saveLabel: 'Remove from stock' },
  recount: { title: 'Recount', fieldLabel: 'Amount you counted', saveLabel: 'Save count' },
};
