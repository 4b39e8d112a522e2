import type { Device } from '../../src/services/coreServices';

/** A browser has no haptics, app settings or splash screen. Escape acts as the back button. */
export const browserDevice: Device = {
  playHaptic: () => undefined,
  openSystemSettings: () => window.alert('On a phone, this opens the system settings.'),
  interceptBackButton(handler) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape') handler();
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },
  overrideColorScheme(colorScheme) {
    document.documentElement.style.colorScheme = colorScheme;
    return () => document.documentElement.style.removeProperty('color-scheme');
  },
  hideSplashScreen: () => undefined,
};
