import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { useJournal } from '../../hooks/useJournal';
import { useWaitUntilUnlocked } from '../../hooks/useLock';
import { useServices } from '../../hooks/useServices';
import { deleteOrphanedPhotos } from '../../services/photos/photoRecords';

const ROUTE_BY_PURPOSE = { progress: 'PhotoForm', meal: 'MealScanner' } as const;

/** At launch, resumes a pick that Android interrupted and deletes leftover image files. */
export function PhotoLaunchTasks({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const { database } = useJournal();
  const { photoPicker, photoStore } = useServices();
  const waitUntilUnlocked = useWaitUntilUnlocked();

  const resumePick = useEffectEvent(async () => {
    const purpose = await photoPicker.recoverPick();
    if (purpose === null) return;
    await waitUntilUnlocked();
    navigation.navigate(ROUTE_BY_PURPOSE[purpose], {});
  });

  useEffect(() => {
    // A failure here loses no record, and the next launch cleans up again.
    void Promise.allSettled([resumePick(), deleteOrphanedPhotos(photoStore, database)]);
  }, [database, photoStore]);

  return children;
}
