import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';

/** Below this window width, a title beside two buttons would wrap. */
const MIN_LARGE_TITLE_WIDTH = 360;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the end of the title row. */
  actions?: ReactNode;
  /** A control that stays below the title while the body scrolls. */
  toolbar?: ReactNode;
  /** Replaces the default, which goes back on every stack screen but the first. */
  onBack?(): void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  toolbar,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const goBack = onBack ?? (!isInTab && navigation?.canGoBack() ? navigation.goBack : undefined);
  const titleVariant = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH ? 'heading' : 'title';
  return (
    <Stack gap="sm" style={styles.header}>
      <Row style={styles.titleRow}>
        {goBack && (
          <View style={styles.back}>
            <IconButton icon="chevron-back" label="Back" isPlain onPress={goBack} />
          </View>
        )}
        <Stack gap="none" isFlexible>
          <AppText
            variant={titleVariant}
            color="accent"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.1}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
        {actions}
      </Row>
      {toolbar}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  back: { marginLeft: -SPACING.md, marginRight: -SPACING.md },
});
