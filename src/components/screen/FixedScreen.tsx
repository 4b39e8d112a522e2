import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../theme/layout';
import { Stack } from '../Stack';
import { Backdrop } from './Backdrop';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose body scrolls itself: a `VirtualList`, a `HistoryList` or a `ScrollBody`. */
export function FixedScreen({ footer, children, ...header }: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <Backdrop>
      {/* Edge-to-edge Android does not resize for the keyboard, so both platforms pad. The keyboard
          covers the home bar, so the offset takes back the footer's inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <ScreenHeader {...header} />
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <Stack gap="sm" style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
            {footer}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
