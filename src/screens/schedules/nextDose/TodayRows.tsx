import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/lists/DividedList';
import { ListRow } from '../../../components/lists/ListRow';
import { Row, Stack } from '../../../components/Stack';
import type { NextDoses } from '../../../database/nextDoseRepository';
import type { ProductOccurrence } from '../../../database/scheduleOverviewRepository';
import { formatDose } from '../../../domain/doses/formatDose';
import { needsSite } from '../../../domain/doses/product';
import { suggestSite } from '../../../domain/doses/rotation';
import { SITES } from '../../../domain/doses/sites';
import { describeOccurrenceTime } from '../../../domain/schedules/describeOccurrence';
import { toOccurrenceId } from '../../../domain/schedules/occurrences';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSetting } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useTime';
import { SPACING } from '../../../theme/layout';
import { createStylesHook } from '../../../theme/useTheme';
import { OccurrenceRow } from '../list/OccurrenceRow';
import { useOpenDoseForm } from '../useOpenDoseForm';
import { useDoseActions } from './useDoseActions';

type TodayRowsProps = Pick<NextDoses, 'due' | 'closed' | 'siteUses'>;

/** The day's other doses. They have their own double-tap guard, apart from the main button's. */
export function TodayRows({ due, closed, siteUses }: TodayRowsProps): ReactElement | null {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const { logOccurrence, skipOccurrence } = useDoseActions();
  const openDoseForm = useOpenDoseForm();
  const nextSite = suggestSite(siteUses, useSetting('disabledSites'));
  if (due.length + closed.length === 0) return null;

  function describeDetails(occurrence: ProductOccurrence): string {
    const time = describeOccurrenceTime(occurrence, today, formatter);
    return nextSite && needsSite(occurrence.product) ? `${time}\n${SITES[nextSite].label}` : time;
  }

  return (
    <Stack style={styles.rows}>
      <DividedList>
        {due.map((occurrence) => (
          <Row key={toOccurrenceId(occurrence)} gap="xs">
            <Stack isFlexible>
              <ListRow
                title={`${occurrence.product.name} · ${formatDose(formatter, occurrence)}`}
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
        {closed.map((occurrence) => (
          <OccurrenceRow key={toOccurrenceId(occurrence)} occurrence={occurrence} showsDate />
        ))}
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
