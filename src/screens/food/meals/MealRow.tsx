import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { SwipeRow } from '../../../components/lists/SwipeRow';
import type { Meal } from '../../../database/schema/food';
import { formatMacros } from '../../../domain/food/formatFood';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMealDeletion } from './useMealDeletion';

function getMealIcon({ source, localTime }: Meal): IconName {
  if (source === 'scan') return 'camera';
  if (localTime >= '04:00' && localTime < '11:00') return 'cafe';
  if (localTime >= '14:30' && localTime < '17:30') return 'nutrition';
  return 'restaurant';
}

export function MealRow({ meal }: { meal: Meal }): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const createDeletion = useMealDeletion();
  const details = [formatter.formatTime(meal.localTime), formatMacros(formatter, meal)];
  const kcalText = formatter.formatNumber(meal.kcal);
  return (
    <SwipeRow deletion={createDeletion(meal)}>
      <ListRow
        icon={getMealIcon(meal)}
        tone="success"
        title={meal.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<AppText variant="value">{kcalText}</AppText>}
        trailingLabel={`${kcalText} kcal`}
        onPress={() => navigate('MealForm', { mealId: meal.id })}
      />
    </SwipeRow>
  );
}
