import type { PropsWithChildren, ReactNode } from 'react';
import { useHasPremium, usePremiumState } from '../../hooks/usePremium';
import { Paywall } from './paywall/Paywall';

/** Shows the paywall in place of a premium screen, which appears as soon as the user is entitled. */
export function PremiumGate({ children }: PropsWithChildren): ReactNode {
  const isLoaded = usePremiumState((state) => state.isLoaded);
  const hasPremium = useHasPremium();
  if (!isLoaded) return null;
  return hasPremium ? children : <Paywall />;
}
