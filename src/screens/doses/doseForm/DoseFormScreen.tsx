import type { ReactElement } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { findInjection } from '../../../database/injectionsRepository';
import { listAllProducts } from '../../../database/productsRepository';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import type { RouteProps } from '../../../navigation/routes';
import { NoProductsState } from '../inventory/NoProductsState';
import { DoseForm } from './DoseForm';

export function DoseFormScreen({ route }: RouteProps<'DoseForm'>): ReactElement {
  const injection = useEditedRecord(findInjection, route.params.injectionId);
  const [firstProduct, ...otherProducts] = useJournalQuery(listAllProducts).filter(
    ({ id, deletedAt }) => deletedAt === null || id === injection?.productId,
  );
  if (firstProduct === undefined) {
    return (
      <Screen title="Log dose">
        <NoProductsState />
      </Screen>
    );
  }
  return (
    <DoseForm
      params={route.params}
      injection={injection}
      products={[firstProduct, ...otherProducts]}
    />
  );
}
