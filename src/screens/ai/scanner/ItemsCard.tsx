import { useState, type ReactElement } from 'react';
import { LIMITS } from '../../../../functions/src/contract';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { Row, Stack } from '../../../components/Stack';
import type { MealItem } from '../../../domain/food/nutrients';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/layout';
import { ItemSheet } from './ItemSheet';

interface ItemsCardProps {
  items: MealItem[];
  error: string | undefined;
  onChange(items: MealItem[]): void;
}

export function ItemsCard({ items, error, onChange }: ItemsCardProps): ReactElement {
  const { formatNumber } = useFormatter();
  // `items.length` stands for a new item.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceItem(index: number, replacement: MealItem[]): void {
    onChange([...items.slice(0, index), ...replacement, ...items.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      <ListCard label="In the photo" summary="kcal">
        {items.map(({ name, grams, kcal, p, c, f }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={`${formatNumber(grams, 1)} g · P ${formatNumber(p)} · C ${formatNumber(c)} · F ${formatNumber(f)}`}
            trailing={
              <Row>
                <AppText variant="value">{formatNumber(kcal)}</AppText>
                <Icon name="create-outline" size={18} color="accent" />
              </Row>
            }
            trailingLabel={`${formatNumber(kcal)} kcal`}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        <Stack style={{ paddingVertical: SPACING.md }}>
          {error ? <Notice tone="danger" message={error} /> : null}
          <Button
            label="Add a food"
            icon="add"
            isCompact
            isDisabled={items.length >= LIMITS.mealItemCount}
            onPress={() => setEditedIndex(items.length)}
          />
        </Stack>
      </ListCard>
      {editedIndex !== null && (
        <ItemSheet
          item={items[editedIndex] ?? null}
          onDone={(item) => replaceItem(editedIndex, [item])}
          onRemove={() => replaceItem(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
