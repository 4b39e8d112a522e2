import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../theme/layout';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A tinted message. A warning or danger is announced when it appears. */
export function Notice({ message, tone = 'accent', icon, action }: NoticeProps): ReactElement {
  const { tint, onTint } = useTheme().getToneColors(tone);
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? message : null);
  return (
    <Stack gap="sm" style={[styles.notice, { backgroundColor: tint }]}>
      <Row>
        <Icon name={icon ?? (isAlert ? 'warning' : 'information-circle')} size={18} color={tone} />
        <AppText variant="caption" role={isAlert ? 'alert' : undefined} style={{ color: onTint }}>
          {message}
        </AppText>
      </Row>
      {action && <Button {...action} variant="outlined" tone={tone} isCompact />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.field },
});
