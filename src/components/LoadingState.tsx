import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';

interface LoadingStateProps {
  message: string;
  /** A progress bar or a Cancel button. */
  children?: ReactNode;
}

export function LoadingState({ message, children }: LoadingStateProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Card style={{ padding: SPACING.xl, gap: SPACING.lg }}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={message} />
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
      {children}
    </Card>
  );
}
