import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { Appearance, BackHandler, Linking } from 'react-native';
import type { Device } from '../services/coreServices';

const IMPACT_STYLES = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

export const nativeDevice: Device = {
  playHaptic: (strength) => void impactAsync(IMPACT_STYLES[strength]),
  openSystemSettings: () => void Linking.openSettings(),
  interceptBackButton(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
  overrideColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme);
    return () => Appearance.setColorScheme('unspecified');
  },
  hideSplashScreen: hide,
};
