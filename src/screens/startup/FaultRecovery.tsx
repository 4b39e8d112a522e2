import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { OverlayHost } from '../../components/overlays/OverlayHost';
import { createFormatter } from '../../domain/format/formatter';
import { createDefaultSettings } from '../../domain/settings/settings';
import { FormatterContext } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { StartupFault } from '../../services/startup/startupFault';
import { RestoreFlow } from '../security/restore/RestoreFlow';
import { FaultScreen } from './FaultScreen';

/** The whole app while no journal is open: the fault's screen, and the restore that it offers. */
export function FaultRecovery({ fault }: { fault: StartupFault }): ReactElement {
  const { device, locale } = useServices();
  const formatter = useMemo(() => createFormatter(locale, createDefaultSettings(locale)), [locale]);
  const [isRestoring, setIsRestoring] = useState(false);
  useEffect(() => {
    if (isRestoring) return device.interceptBackButton(() => setIsRestoring(false));
  }, [device, isRestoring]);
  return (
    <FormatterContext value={formatter}>
      <OverlayHost>
        {isRestoring ? (
          <RestoreFlow isReplacingJournal onBack={() => setIsRestoring(false)} />
        ) : (
          <FaultScreen fault={fault} onRestore={() => setIsRestoring(true)} />
        )}
      </OverlayHost>
    </FormatterContext>
  );
}
