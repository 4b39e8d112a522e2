import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { listItemsWithAlerts } from '../../../database/inventoryRepository';
import { describeOutlook } from '../../../domain/doses/describeProduct';
import { formatStock } from '../../../domain/doses/formatDose';
import { STOCK_ALERTS } from '../../../domain/doses/stockStatus';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import { ALERT_STYLES } from './alertStyles';

const MAX_ROW_COUNT = 3;

/** One row per product, for its most urgent alert. */
export function StockAlertsCard(): ReactElement | null {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const items = useJournalQuery(listItemsWithAlerts, today);
  const rows = STOCK_ALERTS.flatMap((alert) =>
    items.filter(({ alerts }) => alerts[0] === alert).map((item) => ({ item, alert })),
  );
  if (rows.length === 0) return null;
  return (
    <ListCard>
      {rows.slice(0, MAX_ROW_COUNT).map(({ item, alert }) => {
        const { product } = item;
        const stockText = `${formatStock(formatter, product.quantityOnHand, product)} left`;
        const { predicate, icon, tone } = ALERT_STYLES[alert];
        return (
          <ListRow
            key={product.id}
            icon={icon}
            tone={tone}
            title={`${product.name} ${product.quantityOnHand === 0 ? 'has run out' : predicate}`}
            subtitle={
              alert === 'low' && item.forecast === null
                ? stockText
                : (describeOutlook(formatter, item, today) ?? undefined)
            }
            onPress={() => navigate('Product', { productId: product.id })}
          />
        );
      })}
      {rows.length > MAX_ROW_COUNT && (
        <ListRow
          icon="cube"
          title={formatter.formatCount(rows.length - MAX_ROW_COUNT, 'more alert')}
          onPress={() => navigate('Inventory')}
        />
      )}
    </ListCard>
  );
}
