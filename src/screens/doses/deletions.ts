import { deleteInjection } from '../../database/injectionsRepository';
import type { Journal } from '../../database/journal';
import { deleteProduct } from '../../database/productsRepository';
import type { Injection, Product } from '../../database/schema/doses';
import { formatStock } from '../../domain/doses/formatDose';
import type { Formatter } from '../../domain/format/formatter';
import type { Deletion } from '../../hooks/useDeletion';
import type { Clock } from '../../services/coreServices';
import { readTimestamp } from '../../stores/timeStore';

export function createDoseDeletion(
  journal: Journal,
  formatter: Formatter,
  { id, deductedQuantity }: Injection,
  product: Product,
): Deletion {
  const returnsStock = deductedQuantity > 0 && product.deletedAt === null;
  return {
    noun: 'dose',
    consequence: returnsStock
      ? `${formatStock(formatter, deductedQuantity, product)} will go back to your stock of ${product.name}.`
      : 'Your stock stays as it is.',
    onDelete: () => journal.write((database) => deleteInjection(database, id)),
  };
}

export function createProductDeletion(journal: Journal, clock: Clock, product: Product): Deletion {
  return {
    noun: 'product',
    consequence: `The doses of ${product.name} stay in your history. Its schedules and reminders stop.`,
    onDelete: () =>
      journal.write((database) => deleteProduct(database, product.id, readTimestamp(clock))),
  };
}
