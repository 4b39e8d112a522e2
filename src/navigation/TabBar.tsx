import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { TAB_BAR_HEIGHT } from '../theme/layout';
import { applyOpacity } from '../theme/mixColors';
import { createStylesHook, useTheme } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const HOME_BUTTON_SIZE = 56;

type LabelledTab = Exclude<keyof TabRoutes, 'Home'>;

const TAB_ICONS: Record<LabelledTab, { focused: IconName; unfocused: IconName }> = {
  Doses: { focused: 'body', unfocused: 'body-outline' },
  Food: { focused: 'restaurant', unfocused: 'restaurant-outline' },
  Trends: { focused: 'bar-chart', unfocused: 'bar-chart-outline' },
  More: { focused: 'grid', unfocused: 'grid-outline' },
};

function HomeButton({ isFocused }: { isFocused: boolean }): ReactElement {
  const styles = useStyles();
  const { accentGradient } = useTheme();
  return (
    <View style={[styles.home, isFocused ? styles.focusedHome : styles.unfocusedHome]}>
      {isFocused && <LinearGradient colors={accentGradient} style={styles.homeGradient} />}
      <Icon name="home" size={25} color={isFocused ? 'onAccent' : 'accent'} />
    </View>
  );
}

function TabLabel({ name, isFocused }: { name: LabelledTab; isFocused: boolean }): ReactElement {
  const color = isFocused ? 'accent' : 'secondary';
  return (
    <>
      <Icon name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']} size={23} color={color} />
      <AppText variant="small" color={color} maxFontSizeMultiplier={1.3}>
        {name}
      </AppText>
    </>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Platform.OS !== 'android' && (
        <BlurView tint={colorScheme} intensity={60} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.fill} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isFocused = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={name}
              aria-selected={isFocused}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              {name === 'Home' ? (
                <HomeButton isFocused={isFocused} />
              ) : (
                <TabLabel name={name} isFocused={isFocused} />
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows, getToneColors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.track,
  },
  fill: {
    ...StyleSheet.absoluteFill,
    // Android does not blur, so its bar is opaque.
    backgroundColor: applyOpacity(colors.card, Platform.OS === 'android' ? 1 : 0.8),
  },
  tabs: { flexDirection: 'row', height: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  home: {
    width: HOME_BUTTON_SIZE,
    height: HOME_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HOME_BUTTON_SIZE / 2,
    backgroundColor: colors.card,
  },
  focusedHome: { boxShadow: shadows.accent },
  unfocusedHome: { borderWidth: 1.5, borderColor: getToneColors('accent').border },
  homeGradient: { ...StyleSheet.absoluteFill, borderRadius: HOME_BUTTON_SIZE / 2 },
}));
