import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { ToastHost } from '../components/overlays/ToastHost';
import { useTheme } from '../theme/useTheme';
import { FEATURE_AREAS } from './featureAreas';
import { RootStack } from './RootStack';

/** Every screen, sheet, dialog and toast that shows the journal. */
export function JournalNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {FEATURE_AREAS.reduceRight(
        (children, { Provider }) => (Provider ? <Provider>{children}</Provider> : children),
        <OverlayHost>
          <RootStack />
        </OverlayHost>,
      )}
      <ToastHost />
    </NavigationContainer>
  );
}
