import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SwipeRow } from '../../../components/lists/SwipeRow';
import { listWaterLogsOnDate } from '../../../database/waterRepository';
import { formatDrink } from '../../../domain/food/formatFood';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useWaterLogDeletion } from './useWaterLogDeletion';

export function DrinksCard({ localDate }: { localDate: LocalDate }): ReactElement | null {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const createDeletion = useWaterLogDeletion();
  const waterLogs = useJournalQuery(listWaterLogsOnDate, localDate);
  if (waterLogs.length === 0) return null;
  return (
    <ListCard label="Drinks" summary={formatter.formatCount(waterLogs.length, 'drink')}>
      {waterLogs.map((waterLog) => {
        const timeText = formatter.formatTime(waterLog.localTime);
        return (
          <SwipeRow key={waterLog.id} deletion={createDeletion(waterLog)}>
            <ListRow
              icon="water"
              tone="water"
              title={formatDrink(formatter, waterLog.ml)}
              trailing={
                <AppText variant="caption" color="muted">
                  {timeText}
                </AppText>
              }
              trailingLabel={timeText}
              onPress={() => navigate('WaterForm', { waterLogId: waterLog.id })}
            />
          </SwipeRow>
        );
      })}
    </ListCard>
  );
}
