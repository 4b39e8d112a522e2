import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/layout';
import type { Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Further actions, below the first. */
  children?: ReactNode;
}

/** A card that says why there is nothing to show and what to do. Also for errors and refusals. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      <Stack align="center" gap="sm" style={styles.text}>
        <IconTile icon={icon} tone={tone} size={64} />
        <AppText variant="heading" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      </Stack>
      {action && <Button variant="primary" {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, paddingTop: 32 },
  text: { marginBottom: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
