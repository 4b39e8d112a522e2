import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { LockSwitch } from '../lock/LockSwitch';
import { useEraseAllData } from './useEraseAllData';
import { useLastBackupText } from './useLastBackupText';

export function SecuritySettings(): ReactElement {
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  const confirmAndErase = useEraseAllData();
  return (
    <ListCard label="Privacy and data">
      <LockSwitch />
      <ListRow
        icon="shield-checkmark"
        tone="success"
        title="Backup and import"
        subtitle={lastBackupText}
        onPress={() => navigation.navigate('BackupAndImport')}
      />
      <ListRow
        icon="eye-off"
        tone="water"
        title="Privacy"
        subtitle="What is stored, and what leaves your phone"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="trash"
        tone="danger"
        title="Delete all data"
        subtitle="Records, photos, reminders and settings"
        onPress={confirmAndErase}
      />
    </ListCard>
  );
}
