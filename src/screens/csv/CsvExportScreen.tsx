import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/showToast';
import { Screen } from '../../components/screen/Screen';
import { waitForPaint } from '../../components/waitForPaint';
import { exportModule, listModulesWithRecords } from '../../database/exportRepository';
import { getExportFileName, type ExportModule } from '../../domain/export/exportModules';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useTime';
import { isDiskFullError } from '../../services/describeSaveError';
import { useTheme } from '../../theme/useTheme';
import { listExportGroups } from './exportGroups';

const TITLE = 'Export as CSV';

export function CsvExportScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const { database } = useJournal();
  const { documents } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const modulesWithRecords = useJournalQuery(listModulesWithRecords);
  const [busyModule, setBusyModule] = useState<ExportModule | null>(null);
  // A ref, because both taps of a double tap can arrive before the next render.
  const isSharing = useRef(false);

  async function shareModule(module: ExportModule): Promise<void> {
    if (isSharing.current) return;
    isSharing.current = true;
    setBusyModule(module);
    try {
      await waitForPaint();
      const text = exportModule(database, module, formatter);
      await documents.shareText(getExportFileName(module, today), text);
    } catch (error) {
      const message = isDiskFullError(error)
        ? 'Not exported: your phone is out of storage. Free some space, then try again.'
        : 'The file could not be shared. Please try again.';
      showToast({ message, tone: 'danger' });
    }
    isSharing.current = false;
    setBusyModule(null);
  }

  if (modulesWithRecords.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="grid"
          title="Nothing to export yet"
          message="Once you log something, each part of your journal can be shared as a spreadsheet file."
          action={{ label: 'Import a CSV file', onPress: () => navigate('CsvImport') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} subtitle="For Excel, Numbers or Google Sheets">
      <Notice
        icon="lock-open"
        message="CSV files are not encrypted and hold no photos. To move to a new phone, make a backup instead."
      />
      {listExportGroups(formatter).map(({ label, rows }) => (
        <ListCard key={label} label={label}>
          {rows.map(({ module, ...row }) =>
            modulesWithRecords.includes(module) ? (
              <ListRow
                key={module}
                {...row}
                trailing={
                  module === busyModule ? (
                    <ActivityIndicator color={colors.accent} aria-hidden />
                  ) : (
                    <Icon name="share-outline" color="accent" />
                  )
                }
                trailingLabel="Export"
                onPress={() => shareModule(module)}
              />
            ) : (
              <ListRow key={module} {...row} subtitle="Nothing to export yet" />
            ),
          )}
        </ListCard>
      ))}
    </Screen>
  );
}
