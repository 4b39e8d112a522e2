import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../theme/layout';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactElement {
  const { tint, onTint } = useTheme().getToneColors(tone);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="captionStrong" style={[styles.label, { color: onTint }]}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.pill, maxWidth: '100%' },
  label: { fontSize: 12 },
});
