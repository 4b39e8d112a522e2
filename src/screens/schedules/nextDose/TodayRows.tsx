import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/lists/DividedList';
import { ListRow } from '../../../components/lists/ListRow';
import { Row, Stack } from '../../../components/Stack';
import type { ProductOccurrence } from '../../../database/scheduleOverviewRepository';
import { formatDose } from '../../../domain/doses/formatDose';
import { SITES } from '../../../domain/doses/sites';
import { toOccurrenceId } from '../../../domain/schedules/occurrences';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTime';
import { SPACING } from '../../../theme/layout';
import { createStylesHook } from '../../../theme/useTheme';
import { OccurrenceRow } from '../list/OccurrenceRow';
import { useOpenDoseForm } from '../useOpenDoseForm';
import { useDoseActions, type DueDose } from './useDoseActions';

const COLLAPSED_ROW_COUNT = 4;

interface TodayRowsProps {
  due: DueDose[];
  closed: ProductOccurrence[];
}

/** The day's other doses. They have their own double-tap guard, apart from the main button's. */
export function TodayRows({ due, closed }: TodayRowsProps): ReactElement | null {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const { logOccurrence, skipOccurrence } = useDoseActions();
  const openDoseForm = useOpenDoseForm();
  const [isExpanded, setIsExpanded] = useState(false);
  const rowCount = due.length + closed.length;
  if (rowCount === 0) return null;

  const shownCount = isExpanded ? rowCount : COLLAPSED_ROW_COUNT;
  const shownDue = due.slice(0, shownCount);
  const shownClosed = closed.slice(0, shownCount - shownDue.length);

  function describeDetails(occurrence: DueDose): string {
    const { localDate, localTime, siteCode } = occurrence;
    const timeText =
      localDate === today ? formatter.formatTime(localTime) : formatter.formatDay(localDate, today);
    const details = `${timeText} · ${formatDose(formatter, occurrence)}`;
    return siteCode ? `${details}\n${SITES[siteCode].label}` : details;
  }

  return (
    <Stack style={styles.rows}>
      <DividedList>
        {shownDue.map((occurrence) => (
          <Row key={toOccurrenceId(occurrence)} gap="xs">
            <Stack isFlexible>
              <ListRow
                title={occurrence.product.name}
                subtitle={describeDetails(occurrence)}
                trailing={false}
                onPress={() => openDoseForm(occurrence)}
              />
            </Stack>
            <Button
              label="Skip"
              accessibilityLabel={`Skip ${occurrence.product.name}`}
              variant="plain"
              isCompact
              onPress={() => skipOccurrence(occurrence)}
            />
            <Button
              label="Log"
              accessibilityLabel={`Log ${occurrence.product.name}`}
              tone={occurrence.status === 'overdue' ? 'warning' : 'accent'}
              isCompact
              style={styles.logButton}
              onPress={() => logOccurrence(occurrence)}
            />
          </Row>
        ))}
        {shownClosed.map((occurrence) => (
          <OccurrenceRow key={toOccurrenceId(occurrence)} occurrence={occurrence} showsDate />
        ))}
        {rowCount > COLLAPSED_ROW_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer' : `Show ${rowCount - COLLAPSED_ROW_COUNT} more`}
            variant="plain"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </DividedList>
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  rows: {
    marginTop: SPACING.sm,
    marginBottom: -SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  logButton: { minWidth: 56 },
}));
