import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '../domain/settings/settings';
import { useServices } from '../hooks/useServices';
import { THEMES } from '../theme/theme';
import { ThemeContext } from '../theme/useTheme';

interface ThemeProviderProps {
  preference: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const { device } = useServices();
  useEffect(() => {
    if (preference !== 'system') return device.overrideColorScheme(preference);
  }, [device, preference]);
  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
