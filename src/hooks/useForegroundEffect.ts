import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Calls `callback` on mount and each time that the app becomes active. */
export function useForegroundEffect(callback: () => void): void {
  const { lifecycle } = useServices();
  const onForeground = useEffectEvent(callback);
  useEffect(() => {
    onForeground();
    return lifecycle.subscribe((state) => {
      if (state === 'active') onForeground();
    });
  }, [lifecycle]);
}
