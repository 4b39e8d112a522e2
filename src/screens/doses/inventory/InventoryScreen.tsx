import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { VirtualList } from '../../../components/lists/VirtualList';
import { FixedScreen } from '../../../components/screen/FixedScreen';
import { listInventory } from '../../../database/inventoryRepository';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import type { RouteProps } from '../../../navigation/routes';
import { InventoryCard } from './InventoryCard';
import { NoProductsState } from './NoProductsState';

export function InventoryScreen({ navigation }: RouteProps<'Inventory'>): ReactElement {
  const items = useJournalQuery(listInventory, useToday());
  return (
    <FixedScreen
      title="Inventory"
      actions={
        <IconButton
          icon="add"
          label="Add product"
          onPress={() => navigation.navigate('ProductForm', {})}
        />
      }
    >
      <VirtualList
        items={items}
        getKey={({ product }) => product.id}
        renderItem={(item) => <InventoryCard item={item} />}
        emptyState={<NoProductsState />}
      />
    </FixedScreen>
  );
}
