import { useEffect, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/screen/Screen';
import { Row } from '../../../components/Stack';
import { getInventoryItem } from '../../../database/inventoryRepository';
import { STOCK_ADJUSTMENTS } from '../../../domain/doses/stockStatus';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import type { RouteProps } from '../../../navigation/routes';
import { ADJUSTMENT_TEXTS } from './adjustmentTexts';
import { ProductFacts } from './ProductFacts';
import { ProductSchedules } from './ProductSchedules';
import { StockSummary } from './StockSummary';

export function ProductScreen({ navigation, route }: RouteProps<'Product'>): ReactElement {
  const { productId } = route.params;
  const item = useJournalQuery(getInventoryItem, productId, useToday());
  const isDeleted = item.product.deletedAt !== null;

  // The product's form can delete it and then return to this screen.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <Screen
      title="Product"
      actions={
        <IconButton
          icon="create-outline"
          label="Edit product"
          onPress={() => navigation.navigate('ProductForm', { productId })}
        />
      }
      footer={
        <Button
          label="Log dose"
          variant="primary"
          onPress={() => navigation.navigate('DoseForm', { productId })}
        />
      }
    >
      <Card tone="accent">
        <StockSummary item={item} />
        <Row isWrapping>
          {STOCK_ADJUSTMENTS.map((adjustment) => (
            <Button
              key={adjustment}
              label={ADJUSTMENT_TEXTS[adjustment].title}
              isCompact
              isDisabled={adjustment === 'discard' && item.product.quantityOnHand === 0}
              style={{ flexGrow: 1 }}
              onPress={() => navigation.navigate('StockForm', { productId, adjustment })}
            />
          ))}
        </Row>
      </Card>
      <ProductSchedules productId={productId} />
      <ProductFacts product={item.product} />
    </Screen>
  );
}
