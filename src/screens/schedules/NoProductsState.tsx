import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';

export function NoProductsState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="cube"
      title="Start with a product"
      message="A schedule belongs to something that you take. Add that first."
      action={{
        label: 'Add first product',
        icon: 'add',
        onPress: () => navigation.navigate('ProductForm', {}),
      }}
    />
  );
}
