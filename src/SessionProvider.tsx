import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ThemeProvider } from './components/ThemeProvider';
import { createFormatter } from './domain/format/formatter';
import { FormatterContext } from './hooks/useFormatter';
import { JournalContext } from './hooks/useJournal';
import { LockStoreContext } from './hooks/useLock';
import { useServices } from './hooks/useServices';
import { SettingsStoreContext } from './hooks/useSettings';
import { TimeStoreContext } from './hooks/useTime';
import type { Session } from './services/startup/openSession';
import { createLockStore } from './stores/lockStore';
import { createSettingsStore } from './stores/settingsStore';
import { createTimeStore, startTimeUpdates } from './stores/timeStore';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Provides the open journal, the settings and what follows from them. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  const services = useServices();
  const { clock, lifecycle, locale, plainStorage } = services;
  const [settingsStore] = useState(() => createSettingsStore(plainStorage, session.settings));
  const [lockStore] = useState(() => createLockStore(services, session.settings.lockEnabled));
  const [timeStore] = useState(() => createTimeStore(clock));
  useEffect(() => startTimeUpdates(timeStore, clock, lifecycle), [timeStore, clock, lifecycle]);

  const { theme, weightUnit, volumeUnit } = useStore(settingsStore, (state) => state.settings);
  const formatter = useMemo(
    () => createFormatter(locale, { weightUnit, volumeUnit }),
    [locale, weightUnit, volumeUnit],
  );

  return (
    <JournalContext value={session.journal}>
      <SettingsStoreContext value={settingsStore}>
        <TimeStoreContext value={timeStore}>
          <FormatterContext value={formatter}>
            <LockStoreContext value={lockStore}>
              <ThemeProvider preference={theme}>{children}</ThemeProvider>
            </LockStoreContext>
          </FormatterContext>
        </TimeStoreContext>
      </SettingsStoreContext>
    </JournalContext>
  );
}
