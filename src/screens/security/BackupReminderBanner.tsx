import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/lists/ListRow';
import { findFirstRecordDate } from '../../database/journalSummaryRepository';
import { getReminderBaseline, isBackupReminderDue } from '../../domain/backup/backupReminder';
import { toTimestamp } from '../../domain/time/timestamp';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useServices } from '../../hooks/useServices';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useTime';
import { SPACING } from '../../theme/layout';
import { useLastBackupText } from './useLastBackupText';

export function BackupReminderBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = useServices();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  const lastBackupText = useLastBackupText();
  const baseline = getReminderBaseline({
    lastBackupAt: useSetting('lastBackupAt'),
    backupReminderDismissedAt: useSetting('backupReminderDismissedAt'),
  });
  const firstRecordDate = useJournalQuery(
    findFirstRecordDate,
    baseline === null ? null : toTimestamp(baseline, clock.getTimeZone()).localDate,
  );
  if (!isBackupReminderDue(firstRecordDate, today)) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow
          icon="shield-checkmark"
          title="Back up your journal"
          subtitle={lastBackupText}
          trailing={false}
          onPress={() => navigation.navigate('CreateBackup')}
        />
      </View>
      <IconButton
        icon="close"
        label="Dismiss the backup reminder"
        isPlain
        onPress={() => updateSettings({ backupReminderDismissedAt: clock.getTime() })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingRight: SPACING.xs,
  },
  row: { flex: 1 },
});
