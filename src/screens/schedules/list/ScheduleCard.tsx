import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Row, Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { ValueText } from '../../../components/ValueText';
import type { ScheduleSummary } from '../../../database/scheduleOverviewRepository';
import { saveSchedule } from '../../../database/schedulesRepository';
import { formatDose, formatDoseParts } from '../../../domain/doses/formatDose';
import { describeOccurrenceTime } from '../../../domain/schedules/describeOccurrence';
import { describeSchedule } from '../../../domain/schedules/describeSchedule';
import { getDoseOnDate } from '../../../domain/schedules/scheduleRule';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuickSave } from '../../../hooks/useQuickSave';
import { useToday } from '../../../hooks/useTime';

export function ScheduleCard({ schedule, product, nextOccurrence }: ScheduleSummary): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const quickSave = useQuickSave();
  const { scheduleId, isPaused, unit } = schedule;
  const dose = { dose: getDoseOnDate(schedule, today), unit };
  const description = describeSchedule(schedule, formatter);
  const nextChange = schedule.doseChanges.find(({ startsOn }) => startsOn > today);
  const isRunning = nextOccurrence !== null;

  function togglePause(): void {
    quickSave((database) => {
      saveSchedule(database, { ...schedule, isPaused: !isPaused }, today);
      return {
        message: isPaused ? 'Schedule resumed' : 'Schedule paused',
        undo: (undoDatabase) => saveSchedule(undoDatabase, schedule, today),
      };
    });
  }

  return (
    <Card>
      <Touchable
        aria-label={`${product.name}, ${formatDose(formatter, dose)}, ${description}`}
        onPress={() => navigation.navigate('ScheduleForm', { scheduleId })}
      >
        <Row gap="md">
          <IconTile icon="calendar" tone={isRunning ? 'accent' : 'muted'} />
          <Stack gap="none" isFlexible>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {product.name}
            </AppText>
            <AppText variant="caption" color="muted">
              {description}
            </AppText>
          </Stack>
          <ValueText {...formatDoseParts(formatter, dose)} />
        </Row>
      </Touchable>
      <Row>
        <Stack gap="xs" align="flex-start" isFlexible>
          {isRunning ? (
            <Badge label={`Next: ${describeOccurrenceTime(nextOccurrence, today, formatter)}`} />
          ) : (
            <Badge label={isPaused ? 'Paused' : 'Ended'} tone="muted" />
          )}
          {nextChange && (
            <AppText variant="caption" color="muted">
              {formatDose(formatter, { dose: nextChange.dose, unit })} from{' '}
              {formatter.formatDate(nextChange.startsOn, 'short')}
            </AppText>
          )}
        </Stack>
        {(isRunning || isPaused) && (
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={`${isPaused ? 'Resume' : 'Pause'} ${product.name}`}
            onPress={togglePause}
          />
        )}
        <IconButton
          icon="create-outline"
          label={`Edit the schedule of ${product.name}`}
          onPress={() => navigation.navigate('ScheduleForm', { scheduleId })}
        />
      </Row>
    </Card>
  );
}
