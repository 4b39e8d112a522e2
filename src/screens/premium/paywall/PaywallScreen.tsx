import { useEffect, type ReactElement } from 'react';
import { useHasPremium } from '../../../hooks/usePremium';
import type { RouteProps } from '../../../navigation/routes';
import { Paywall } from './Paywall';

/** The paywall on its own. It closes once the user is entitled. */
export function PaywallScreen({ navigation }: RouteProps<'Paywall'>): ReactElement {
  const hasPremium = useHasPremium();
  useEffect(() => {
    if (hasPremium) navigation.goBack();
  }, [hasPremium, navigation]);
  return <Paywall />;
}
