import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { getGoals } from '../../../database/goalsRepository';
import { hasMeals, listMealsOnDate } from '../../../database/mealsRepository';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { MealRow } from './MealRow';

export function MealsCard({ localDate }: { localDate: LocalDate }): ReactElement {
  const { navigate } = useNavigation();
  const { formatNumber } = useFormatter();
  const meals = useJournalQuery(listMealsOnDate, localDate);
  const hasHistory = useJournalQuery(hasMeals);
  const goals = useJournalQuery(getGoals);
  const totalKcal = meals.reduce((total, { kcal }) => total + kcal, 0);
  const summary = `${formatNumber(totalKcal)} of ${formatNumber(goals.kcal)} kcal`;
  return (
    <ListCard label="Meals" summary={meals.length > 0 ? summary : undefined}>
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
      {meals.length === 0 && (
        <ListRow
          icon="restaurant"
          tone="muted"
          title="No meals logged"
          subtitle="Add or scan one and it shows up here."
        />
      )}
      {hasHistory && (
        <ListRow
          icon="repeat"
          title="Repeat a meal"
          onPress={() => navigate('RepeatMeal', { localDate })}
        />
      )}
    </ListCard>
  );
}
