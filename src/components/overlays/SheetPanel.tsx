import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { InputScrollView } from '../screen/InputScrollView';
import { Row } from '../Stack';
import { Scrim } from './Scrim';

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet for `useOverlayPrompt`. Inside a screen, render `Sheet`. */
export function SheetPanel({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.layer}>
      <Scrim onDismiss={onClose} />
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        entering={FadeInDown.duration(200)}
        style={[styles.panel, { marginTop: top + SPACING.lg }]}
      >
        <Row justify="space-between" style={styles.header}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" tone="muted" isPlain onPress={onClose} />
        </Row>
        <InputScrollView
          contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
        >
          {children}
        </InputScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  layer: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingTop: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
