import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ModuleCard } from '../../../components/ModuleCard';
import { Row } from '../../../components/Stack';
import { ValueText } from '../../../components/ValueText';
import { RECENT_DAY_COUNT } from '../../../database/scheduleOverviewRepository';
import { computeAdherence } from '../../../domain/schedules/adherence';
import type { Occurrence, OccurrenceStatus } from '../../../domain/schedules/occurrences';
import { getTrailingRange, listDates } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTime';
import { RADIUS, SPACING } from '../../../theme/layout';
import { createStylesHook, useTheme } from '../../../theme/useTheme';
import { STATUS_STYLES } from '../statusStyles';

const STRIP_HEIGHT = 34;
/** From the top of a day's column to its bottom. */
const STRIP_STATUSES = ['overdue', 'skipped', 'taken'] as const;

function LegendItem({ status, count }: { status: OccurrenceStatus; count: number }): ReactElement {
  const styles = useStyles();
  const { label, tone } = STATUS_STYLES[status];
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: useTheme().colors[tone] }]} />
      <AppText variant="caption" color="secondary">
        {count} {label.toLowerCase()}
      </AppText>
    </Row>
  );
}

/** One column a day, split by the statuses of its occurrences. The legend gives the same in words. */
function DayStrip({ occurrences }: { occurrences: Occurrence[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dates = listDates(getTrailingRange(useToday(), RECENT_DAY_COUNT));
  return (
    <View style={styles.strip} aria-hidden>
      {dates.map((date) => {
        const dayOccurrences = occurrences.filter(({ localDate }) => localDate === date);
        return (
          <View key={date} style={styles.day}>
            {STRIP_STATUSES.map((status) => (
              <View
                key={status}
                style={{
                  flexGrow: dayOccurrences.filter((occurrence) => occurrence.status === status)
                    .length,
                  backgroundColor: colors[STATUS_STYLES[status].tone],
                }}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

export function AdherenceCard({ occurrences }: { occurrences: Occurrence[] }): ReactElement {
  const { navigate } = useNavigation();
  const { formatNumber, formatCount } = useFormatter();
  const { ratio, takenCount, skippedCount, missedCount, totalCount } =
    computeAdherence(occurrences);
  return (
    <ModuleCard
      label="Adherence · 30 days"
      icon="checkmark-circle"
      onPress={() => navigate('RecentOccurrences')}
    >
      {ratio === null ? (
        <AppText color="secondary">This fills in after your first scheduled dose.</AppText>
      ) : (
        <>
          <ValueText
            value={`${formatNumber(ratio * 100)}%`}
            suffix={`of ${formatCount(totalCount, 'dose')} taken`}
          />
          <DayStrip occurrences={occurrences} />
          <Row gap="none" isWrapping style={{ columnGap: SPACING.lg }}>
            <LegendItem status="taken" count={takenCount} />
            <LegendItem status="skipped" count={skippedCount} />
            <LegendItem status="overdue" count={missedCount} />
          </Row>
        </>
      )}
    </ModuleCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { height: STRIP_HEIGHT, flexDirection: 'row', gap: 3 },
  day: { flex: 1, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
}));
