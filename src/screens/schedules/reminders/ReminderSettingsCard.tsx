import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/lists/DividedList';
import { ListRow } from '../../../components/lists/ListRow';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { useServices } from '../../../hooks/useServices';
import { useSetting, useUpdateSettings } from '../../../hooks/useSettings';
import { SPACING } from '../../../theme/layout';
import { ReminderNotice } from './ReminderNotice';
import { useReminderStore } from './useReminderStore';

export function ReminderSettingsCard(): ReactElement {
  const { reminders } = useServices();
  const showsProduct = useSetting('showProductInReminders');
  const updateSettings = useUpdateSettings();
  const isExactTimingAllowed = useStore(useReminderStore(), (state) => state.isExactTimingAllowed);
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="muted" role="heading">
        Reminders
      </AppText>
      <ReminderNotice />
      <DividedList>
        <SwitchRow
          icon="notifications"
          title="Name the product"
          subtitle="Shows product and dose, also on your lock screen"
          value={showsProduct}
          onChange={(value) => void updateSettings({ showProductInReminders: value })}
        />
        {!isExactTimingAllowed && (
          <ListRow
            icon="alarm"
            tone="warning"
            title="Allow exact timing"
            subtitle="Without it, your phone may deliver a reminder late"
            onPress={() => void reminders.openExactTimingSettings()}
          />
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.xs, gap: SPACING.sm } });
