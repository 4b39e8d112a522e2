import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Field } from '../../../components/forms/Field';
import { Input } from '../../../components/forms/Input';
import { VirtualList } from '../../../components/lists/VirtualList';
import { FixedScreen } from '../../../components/screen/FixedScreen';
import { SegmentedControl, type Option } from '../../../components/SegmentedControl';
import { listRememberedMeals } from '../../../database/mealsRepository';
import {
  PORTIONS,
  searchMeals,
  WHOLE_PORTION,
  type MealOrder,
} from '../../../domain/food/rememberedMeals';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import type { RouteProps } from '../../../navigation/routes';
import { RememberedMealCard } from './RememberedMealCard';
import { useRepeatMeal } from './useRepeatMeal';

const ORDER_OPTIONS: Option<MealOrder>[] = [
  { value: 'recent', label: 'Recent' },
  { value: 'frequent', label: 'Frequent' },
];
const PORTION_OPTIONS = PORTIONS.map((portion) => ({ value: portion, label: portion.label }));

export function RepeatMealScreen({ navigation, route }: RouteProps<'RepeatMeal'>): ReactElement {
  const { localDate } = route.params;
  const { formatDay } = useFormatter();
  const today = useToday();
  const meals = useJournalQuery(listRememberedMeals);
  const repeatMeal = useRepeatMeal(localDate);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<MealOrder>('recent');
  const [portion, setPortion] = useState(WHOLE_PORTION);
  return (
    <FixedScreen
      title="Repeat a meal"
      subtitle={formatDay(localDate ?? today, today)}
      toolbar={
        <Input
          aria-label="Search meals"
          icon="search"
          placeholder="Search your meals"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          enterKeyHint="search"
        />
      }
      footer={
        <Field label="Portion">
          <SegmentedControl
            label="Portion"
            options={PORTION_OPTIONS}
            value={portion}
            onChange={setPortion}
          />
        </Field>
      }
    >
      <VirtualList
        items={searchMeals(meals, query, order)}
        getKey={(meal) => meal.id}
        header={
          <SegmentedControl
            label="Order"
            options={ORDER_OPTIONS}
            value={order}
            onChange={setOrder}
          />
        }
        renderItem={(meal) => (
          <RememberedMealCard
            meal={meal}
            portion={portion}
            isCountShown={order === 'frequent'}
            onPress={() => {
              // The second tap of a double tap arrives while the screen is already closing.
              if (!navigation.isFocused()) return;
              navigation.goBack();
              repeatMeal(meal.id, portion);
            }}
          />
        )}
        emptyState={
          <EmptyState
            icon="search"
            tone="success"
            title="No meal found"
            message="Add it once and it is here next time."
            action={{
              label: 'Add a new meal',
              icon: 'add',
              onPress: () => navigation.replace('MealForm', { localDate, name: query }),
            }}
          />
        }
      />
    </FixedScreen>
  );
}
