import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Row } from '../../../components/Stack';
import { ValueText } from '../../../components/ValueText';
import { formatMacros } from '../../../domain/food/formatFood';
import { scaleNutrients } from '../../../domain/food/nutrients';
import type { Portion, RememberedMeal } from '../../../domain/food/rememberedMeals';
import { useFormatter } from '../../../hooks/useFormatter';

interface RememberedMealCardProps {
  meal: RememberedMeal;
  portion: Portion;
  isCountShown: boolean;
  onPress(): void;
}

export function RememberedMealCard({
  meal,
  portion,
  isCountShown,
  onPress,
}: RememberedMealCardProps): ReactElement {
  const formatter = useFormatter();
  const nutrients = scaleNutrients(meal, portion.factor);
  const kcalText = formatter.formatNumber(nutrients.kcal);
  const details = [
    isCountShown && formatter.formatCount(meal.logCount, 'time'),
    formatMacros(formatter, nutrients),
  ];
  return (
    <ListCard>
      <ListRow
        title={meal.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <Row>
            <ValueText variant="value" value={kcalText} suffix="kcal" />
            <Icon name="add-circle" size={28} color="accent" />
          </Row>
        }
        trailingLabel={`${kcalText} kcal, add`}
        onPress={onPress}
      />
    </ListCard>
  );
}
