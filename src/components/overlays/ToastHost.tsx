import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import type { ToastContent } from './showToast';

function ToastCard({ message, tone = 'success', onUndo }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.toast}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'warning'} size={22} color={tone} />
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Button
          label="Undo"
          isCompact
          onPress={() => {
            Toast.hide();
            onUndo();
          }}
        />
      )}
    </Row>
  );
}

/** A hidden toast renders nothing, so that a screen reader cannot reach a stale Undo. */
const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/** Shows toasts above the tab bar or a form's Save button. */
export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="app"
      position="bottom"
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      bottomOffset={bottom + TAB_BAR_HEIGHT + SPACING.md}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 56,
    marginHorizontal: SPACING.lg,
    paddingVertical: 6,
    paddingLeft: SPACING.md,
    paddingRight: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  message: { flex: 1 },
}));
