import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import type { Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Stack } from '../Stack';
import { Touchable } from '../Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A value, badge or control. A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  /** Says what `trailing` shows. Screen readers get it after the title and subtitle. */
  trailingLabel?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  trailingLabel,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Stack gap="none" isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={onPress ? 3 : undefined}>
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, trailingLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
});
