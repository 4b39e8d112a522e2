import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { Scrim } from './Scrim';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onClose(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const cancel = (): void => onClose(false);
  useAnnouncement(`${title} ${message}`);
  return (
    <View style={styles.layer}>
      <Scrim onDismiss={cancel} />
      <Animated.View
        role="alertdialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={cancel}
        entering={FadeIn.duration(150)}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
          <Stack gap="sm" style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'tinted' : 'primary'}
              tone="danger"
              onPress={() => onClose(true)}
            />
            <Button label={cancelLabel} variant="plain" onPress={cancel} />
          </Stack>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  actions: { marginTop: SPACING.md },
}));
