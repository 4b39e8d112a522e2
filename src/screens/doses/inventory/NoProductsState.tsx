import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';

export function NoProductsState(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="cube"
      title="No products yet"
      message="Add what you take, and Ampoule counts your stock with every dose."
      action={{
        label: 'Add first product',
        icon: 'add',
        onPress: () => navigate('ProductForm', {}),
      }}
    />
  );
}
