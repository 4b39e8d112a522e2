import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { createRequiredContext } from '../../../hooks/createRequiredContext';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useJournal } from '../../../hooks/useJournal';
import { useServices } from '../../../hooks/useServices';
import { useSettingsStore } from '../../../hooks/useSettings';
import { createHealthStore, type HealthStore } from '../../../stores/healthStore';

const [HealthStoreContext, useHealthStore] =
  createRequiredContext<HealthStore>('HealthStoreContext');
export { useHealthStore };

/** Refreshes the cached activity at launch and on each foreground. */
export function HealthProvider({ children }: PropsWithChildren): ReactElement {
  const { healthSource, clock } = useServices();
  const journal = useJournal();
  const settingsStore = useSettingsStore();
  const store = useMemo(
    () => createHealthStore({ healthSource, journal, clock, settingsStore }),
    [healthSource, journal, clock, settingsStore],
  );
  useForegroundEffect(() => void store.getState().refresh());
  return <HealthStoreContext value={store}>{children}</HealthStoreContext>;
}
