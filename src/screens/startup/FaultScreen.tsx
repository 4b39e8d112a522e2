import { useEffect, type ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { useRestartApp } from '../../hooks/useRestartApp';
import { useServices } from '../../hooks/useServices';
import type { StartupFault } from '../../services/startup/startupFault';
import { useEraseAllData } from '../security/useEraseAllData';
import { FAULT_DESCRIPTIONS, type RecoveryAction } from './faultDescriptions';

interface FaultScreenProps {
  fault: StartupFault;
  onRestore(): void;
}

export function FaultScreen({ fault, onRestore }: FaultScreenProps): ReactElement {
  const { lifecycle } = useServices();
  const restartApp = useRestartApp();
  const confirmAndErase = useEraseAllData();

  // iOS refuses the keychain while the phone is locked, so the next activation usually succeeds.
  useEffect(() => {
    if (fault !== 'unreadableKeychain') return;
    return lifecycle.subscribe((state) => {
      if (state === 'active') restartApp('launch');
    });
  }, [fault, lifecycle, restartApp]);

  const buttons: Record<RecoveryAction, ButtonProps> = {
    retry: { label: 'Try again', onPress: () => restartApp('launch') },
    restore: { label: 'Restore a backup', onPress: onRestore },
    erase: { label: 'Delete all data', variant: 'plain', tone: 'danger', onPress: confirmAndErase },
    finishErase: { label: 'Delete again', onPress: () => restartApp('erase') },
  };
  const { actions, ...description } = FAULT_DESCRIPTIONS[fault];
  return (
    <Screen
      title="Ampoule"
      footer={actions.map((action, index) => (
        <Button key={action} variant={index === 0 ? 'primary' : 'outlined'} {...buttons[action]} />
      ))}
    >
      <EmptyState {...description} />
    </Screen>
  );
}
