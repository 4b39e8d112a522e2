import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDeletion, type Deletion } from '../../hooks/useDeletion';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ItemKeyContext } from './ItemKeyContext';

interface SwipeRowProps {
  deletion: Deletion;
  /** Set when `children` is a whole card rather than a row inside one. */
  isCard?: boolean;
  children: ReactNode;
}

/** Swiping left reveals Delete. Screen readers use the Delete button of the record's form. */
export function SwipeRow({ deletion, isCard = false, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const confirmDeletion = useDeletion();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const itemKey = useContext(ItemKeyContext);
  // A recycled row must not offer Delete for a record that the user did not swipe.
  useEffect(() => swipeableRef.current?.reset(), [itemKey]);
  return (
    <Swipeable
      ref={swipeableRef}
      friction={1.5}
      overshootRight={false}
      containerStyle={isCard && styles.cardContainer}
      renderRightActions={(_progress, _translation, { close }) => (
        <Pressable
          testID="swipe-delete"
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            close();
            void confirmDeletion(deletion);
          }}
          style={styles.action}
        >
          <Icon name="trash" color="onAccent" />
          <AppText variant="small" color="onAccent">
            Delete
          </AppText>
        </Pressable>
      )}
    >
      <View style={!isCard && styles.row}>{children}</View>
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cardContainer: { overflow: 'visible' },
  row: { backgroundColor: colors.card },
  action: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    margin: SPACING.xs,
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.danger,
  },
}));
