import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../theme/layout';
import { useFocusedTabPress } from '../screen/useFocusedTabPress';
import { Stack } from '../Stack';
import { ItemKeyContext } from './ItemKeyContext';

export interface VirtualListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
  onEndReached?(): void;
}

/** The scrolling body of a `FixedScreen`: a virtualized column of cards. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  onEndReached,
}: VirtualListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useFocusedTabPress(() => listRef.current?.scrollToOffset({ offset: 0, animated: true }));
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <ItemKeyContext value={getKey(item)}>
          <View style={styles.item}>{renderItem(item)}</View>
        </ItemKeyContext>
      )}
      ListHeaderComponent={header && <Stack style={styles.item}>{header}</Stack>}
      ListFooterComponent={footer && <Stack style={styles.item}>{footer}</Stack>}
      ListEmptyComponent={<View style={styles.item}>{emptyState}</View>}
      onEndReached={onEndReached}
      // By default FlashList holds its position, which would hide a record saved at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: SPACING.xs, paddingBottom: bottomInset + SPACING.xs }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
