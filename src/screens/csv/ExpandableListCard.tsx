import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/lists/ListCard';
import { useFormatter } from '../../hooks/useFormatter';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 25;

interface ExpandableListCardProps<Item> {
  label: string;
  items: Item[];
  renderItem(item: Item, index: number): ReactElement;
}

/** Renders the first items, and more on request: a file can yield thousands. */
export function ExpandableListCard<Item>({
  label,
  items,
  renderItem,
}: ExpandableListCardProps<Item>): ReactElement {
  const { formatNumber } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <ListCard label={label} summary={formatNumber(items.length)}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label="Show more"
          accessibilityLabel={`Show more: ${label}`}
          variant="plain"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}
