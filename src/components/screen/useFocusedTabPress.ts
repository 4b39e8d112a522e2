import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * Calls `callback` when the user presses the tab that is already shown. Unlike `useScrollToTop`,
 * it also runs outside a navigator, as on the lock and fault screens.
 */
export function useFocusedTabPress(callback: () => void): void {
  const navigation = useContext(NavigationContext) as
    BottomTabNavigationProp<ParamListBase> | undefined;
  const onPress = useEffectEvent(callback);
  useEffect(
    () =>
      navigation?.addListener('tabPress', () => {
        if (navigation.isFocused()) onPress();
      }),
    [navigation],
  );
}
