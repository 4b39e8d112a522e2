import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { SwipeRow } from '../../../components/lists/SwipeRow';
import { Touchable } from '../../../components/Touchable';
import type { InventoryItem } from '../../../database/inventoryRepository';
import { describeOutlook } from '../../../domain/doses/describeProduct';
import { formatStock } from '../../../domain/doses/formatDose';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useTime';
import { createProductDeletion } from '../deletions';
import { ALERT_STYLES } from './alertStyles';
import { StockSummary } from './StockSummary';

export function InventoryCard({ item }: { item: InventoryItem }): ReactElement {
  const { navigate } = useNavigation();
  const journal = useJournal();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { product, alerts } = item;
  const labelParts = [
    product.name,
    `${formatStock(formatter, product.quantityOnHand, product)} left`,
    ...alerts.map((alert) => ALERT_STYLES[alert].label),
    describeOutlook(formatter, item, useToday()),
  ];
  return (
    // The key keeps a recycled list cell from inheriting another product's swipe position.
    <SwipeRow key={product.id} isCard deletion={createProductDeletion(journal, clock, product)}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigate('Product', { productId: product.id })}
      >
        <Card>
          <StockSummary item={item} />
        </Card>
      </Touchable>
    </SwipeRow>
  );
}
