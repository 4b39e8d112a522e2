import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { PremiumStoreContext } from '../../hooks/usePremium';
import { useServices } from '../../hooks/useServices';
import { useCurrentMinute } from '../../hooks/useTime';
import { createPremiumStore } from '../../stores/premiumStore';

/** Provides the entitlement and keeps it current. It makes no request while signed out. */
export function PremiumProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createPremiumStore(services));
  const { loadState, observeTime, syncIfStale, syncInBackground } = store.getState();
  const currentMinute = useCurrentMinute();

  useEffect(() => void loadState(), [loadState]);
  useEffect(observeTime, [observeTime, currentMinute]);
  useEffect(() => services.billing.subscribe(syncInBackground), [services, syncInBackground]);
  useEffect(() => services.network.subscribe(syncIfStale), [services, syncIfStale]);
  useForegroundEffect(syncIfStale);

  return <PremiumStoreContext value={store}>{children}</PremiumStoreContext>;
}
