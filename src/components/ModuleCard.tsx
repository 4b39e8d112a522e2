import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SPACING } from '../theme/layout';
import type { Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ModuleCardProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** A badge or control at the end of the label row. */
  accessory?: ReactNode;
  /** Makes the whole card open its module. Screen readers get an `Open <label>` button. */
  onPress?(): void;
  children: ReactNode;
}

export function ModuleCard({
  label,
  icon,
  tone = 'accent',
  accessory,
  onPress,
  children,
}: ModuleCardProps): ReactElement {
  const title = (
    <Row style={styles.title}>
      <Icon name={icon} size={15} color={tone} />
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
    </Row>
  );
  const content = (
    <>
      <Row justify="space-between" isWrapping>
        {onPress ? (
          <Touchable aria-label={`Open ${label}`} hitSlop={14} onPress={onPress}>
            {title}
          </Touchable>
        ) : (
          title
        )}
        {accessory}
      </Row>
      {children}
    </>
  );
  if (!onPress) {
    return (
      <Card tone={tone} style={styles.content}>
        {content}
      </Card>
    );
  }
  return (
    <Card tone={tone} style={styles.pressableCard}>
      {/* Not an accessibility element, so that screen readers reach the controls inside it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={({ pressed }) => [styles.content, styles.fill, pressed && styles.pressed]}
      >
        {content}
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, gap: 6 },
  content: { padding: SPACING.lg, gap: SPACING.sm },
  pressableCard: { padding: 0, flexGrow: 1 },
  fill: { flexGrow: 1 },
  pressed: { opacity: 0.7 },
});
