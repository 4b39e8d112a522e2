import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { formatDrink } from '../../../domain/food/formatFood';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSetting } from '../../../hooks/useSettings';

export function WaterSettingsCard(): ReactElement {
  const { navigate } = useNavigation();
  const amountText = formatDrink(useFormatter(), useSetting('quickWaterMl'));
  return (
    <ListCard label="Water">
      <ListRow
        icon="water"
        tone="water"
        title="One-tap water"
        subtitle={`Adds ${amountText}`}
        onPress={() => navigate('QuickWater')}
      />
    </ListCard>
  );
}
