import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { ModuleCard } from '../../components/ModuleCard';
import { Screen } from '../../components/screen/Screen';
import { Stack } from '../../components/Stack';
import type { RouteProps } from '../../navigation/routes';
import { useLastBackupText } from './useLastBackupText';

export function BackupAndImportScreen({ navigation }: RouteProps<'BackupAndImport'>): ReactElement {
  const lastBackupText = useLastBackupText();
  return (
    <Screen title="Backup and import">
      <ModuleCard label="Backup" icon="shield-checkmark">
        <Stack gap="xs">
          <AppText variant="heading">{lastBackupText}</AppText>
          <AppText color="secondary">
            Your journal is not part of your phone’s own backup. A backup file is the only way to
            move it to a new phone, with every record, photo and setting.
          </AppText>
        </Stack>
        <Button
          label="Create a backup"
          variant="primary"
          onPress={() => navigation.navigate('CreateBackup')}
        />
        <Button label="Restore a backup" onPress={() => navigation.navigate('Restore')} />
      </ModuleCard>
      <ListCard label="Spreadsheets and other apps">
        <ListRow
          icon="download"
          tone="water"
          title="Import from CSV"
          subtitle="Shotsy, a weight file or an Ampoule export"
          onPress={() => navigation.navigate('CsvImport')}
        />
        <ListRow
          icon="grid"
          tone="success"
          title="Export as CSV"
          subtitle="One spreadsheet for each module"
          onPress={() => navigation.navigate('CsvExport')}
        />
      </ListCard>
    </Screen>
  );
}
