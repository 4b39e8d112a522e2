import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Select } from '../../components/forms/Select';
import { IconButton } from '../../components/IconButton';
import { HistoryList } from '../../components/lists/HistoryList';
import { Row, Stack } from '../../components/Stack';
import { listDoseHistory } from '../../database/injectionsRepository';
import { listProductsWithDoses } from '../../database/productsRepository';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { DoseRow } from './DoseRow';

export function HistoryPanel(): ReactElement {
  const { navigate } = useNavigation();
  const products = useJournalQuery(listProductsWithDoses);
  const [chosenId, setChosenId] = useState<string | null>(null);
  // The filter lapses when its product's last dose is deleted.
  const productId = products.find(({ id }) => id === chosenId)?.id ?? null;
  const history = usePagedQuery(listDoseHistory, productId);
  const logDose = (): void => navigate('DoseForm', { productId: productId ?? undefined });
  const options = products.map(({ id, name, deletedAt }) => ({
    value: id,
    label: name,
    description: deletedAt === null ? undefined : 'No longer in your inventory',
  }));
  const filter = (
    <Row>
      <Stack isFlexible>
        <Select
          label="Show"
          options={[{ value: null, label: 'All products' }, ...options]}
          value={productId}
          onChange={setChosenId}
        />
      </Stack>
      <IconButton icon="add" label="Log dose" onPress={logDose} />
    </Row>
  );
  return (
    <HistoryList
      {...history}
      header={products.length > 0 ? filter : undefined}
      renderRow={(injection) => <DoseRow injection={injection} />}
      emptyState={
        <EmptyState
          icon="time"
          title="No doses yet"
          message="Each dose that you log appears here, with its time and site."
          action={{ label: 'Log first dose', icon: 'add', onPress: logDose }}
        />
      }
    />
  );
}
