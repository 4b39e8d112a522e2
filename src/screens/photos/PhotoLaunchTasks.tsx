import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useWaitUntilUnlocked } from '../../hooks/useLock';
import { useServices } from '../../hooks/useServices';

const ROUTE_BY_PURPOSE = { progress: 'PhotoForm', meal: 'MealScanner' } as const;

/** At launch, resumes a pick that Android interrupted and clears the plaintext image cache. */
export function PhotoLaunchTasks({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const { photoPicker } = useServices();
  const waitUntilUnlocked = useWaitUntilUnlocked();

  const resumePick = useEffectEvent(async () => {
    const purpose = await photoPicker.recoverPick();
    if (purpose === null) return;
    await waitUntilUnlocked();
    navigation.navigate(ROUTE_BY_PURPOSE[purpose], {});
  });

  useEffect(() => {
    // A failure here loses no record, and the next launch clears the cache again.
    resumePick().catch(() => undefined);
  }, []);

  return children;
}
