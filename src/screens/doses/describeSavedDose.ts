import type { ToastContent } from '../../components/overlays/showToast';
import type { Product } from '../../database/schema/doses';
import { formatStock } from '../../domain/doses/formatDose';
import type { DeductionPlan } from '../../domain/doses/planDeduction';
import type { Formatter } from '../../domain/format/formatter';

export function describeSavedDose(
  formatter: Formatter,
  product: Product,
  { isStockShort, remainingQuantity }: DeductionPlan,
): Omit<ToastContent, 'onUndo'> {
  if (product.deletedAt !== null) return { message: 'Dose saved' };
  if (isStockShort) {
    return { message: 'Dose saved. It was more than your stock, which is now 0.', tone: 'warning' };
  }
  return { message: `Dose saved. ${formatStock(formatter, remainingQuantity, product)} left.` };
}
