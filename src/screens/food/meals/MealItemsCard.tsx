import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { formatMacros } from '../../../domain/food/formatFood';
import { sumMealItems, type MealItem } from '../../../domain/food/nutrients';
import { useFormatter } from '../../../hooks/useFormatter';

export function MealItemsCard({ items }: { items: MealItem[] }): ReactElement {
  const formatter = useFormatter();
  const { formatNumber } = formatter;
  return (
    <ListCard label="Scanned items" summary={`${formatNumber(sumMealItems(items).kcal)} kcal`}>
      {items.map(({ name, grams, kcal, p, c, f }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={`${formatNumber(grams)} g · ${formatMacros(formatter, { proteinG: p, carbsG: c, fatG: f })}`}
          trailing={<AppText variant="value">{formatNumber(kcal)}</AppText>}
        />
      ))}
    </ListCard>
  );
}
