import { useCallback, useEffect, useRef, useState } from 'react';
import type { Services } from '../../services/services';
import type { Session } from '../../services/startup/openSession';
import { startApp, type StartReason, type StartResult } from '../../services/startup/startApp';

interface StartupState {
  reason: StartReason;
  /** Null while start-up runs. */
  result: StartResult | null;
  isRestart: boolean;
}

export function useStartup(
  services: Services,
): StartupState & { restartApp(reason: StartReason): void } {
  const [state, setState] = useState<StartupState>({
    reason: 'launch',
    result: null,
    isRestart: false,
  });
  const currentSession = useRef<Session | null>(null);

  // An effect runs after the previous session's screens have unmounted, so none reads a closed file.
  useEffect(() => {
    if (state.result !== null) return;
    currentSession.current?.journal.connection.close();
    currentSession.current = null;
    void startApp(services, state.reason).then((result) => {
      if (result.status === 'ready') currentSession.current = result.session;
      setState({ ...state, result });
    });
  }, [services, state]);

  const restartApp = useCallback(
    (reason: StartReason) => setState({ reason, result: null, isRestart: true }),
    [],
  );
  return { ...state, restartApp };
}
