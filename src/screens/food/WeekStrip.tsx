import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { getGoals } from '../../database/goalsRepository';
import { getNutrientSeries } from '../../database/mealsRepository';
import { getStripRange, STRIP_DAY_COUNT } from '../../domain/food/getStripRange';
import { addDays, listDates, toDayNumber, type LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useToday } from '../../hooks/useTime';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

const MIN_SWIPE_DISTANCE = 24;

interface WeekStripProps {
  selectedDate: LocalDate;
  /** A swipe toward the next week can give a future date. */
  onSelect(localDate: LocalDate): void;
}

/** Seven days, each in a ring of its calories. A swipe moves by one week. */
export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatter();
  const range = getStripRange(selectedDate, useToday());
  const kcalSeries = useJournalQuery(getNutrientSeries, 'kcal', range);
  const goals = useJournalQuery(getGoals);

  const swipe = Gesture.Pan()
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }) =>
      onSelect(addDays(selectedDate, translationX > 0 ? -STRIP_DAY_COUNT : STRIP_DAY_COUNT)),
    );

  return (
    <GestureDetector gesture={swipe}>
      <View role="radiogroup" aria-label="Day" collapsable={false} style={styles.strip}>
        {listDates(range).map((localDate) => {
          const kcal = kcalSeries.find(({ x }) => x === toDayNumber(localDate))?.y;
          const summary = kcal === undefined ? 'no meals' : `${formatNumber(kcal)} kcal`;
          const isSelected = localDate === selectedDate;
          return (
            <Touchable
              key={localDate}
              role="radio"
              aria-label={`${formatDate(localDate, 'long')}, ${summary}`}
              aria-checked={isSelected}
              onPress={() => onSelect(localDate)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText
                variant="small"
                color={isSelected ? 'accent' : 'secondary'}
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
              >
                {formatDate(localDate, 'weekday')}
              </AppText>
              <ProgressRing value={kcal ?? 0} max={goals.kcal} size={36} strokeWidth={3}>
                <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
                  {Number(localDate.slice(-2))}
                </AppText>
              </ProgressRing>
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  strip: { flexDirection: 'row', justifyContent: 'center' },
  day: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  selectedDay: { backgroundColor: colors.card, boxShadow: shadows.card },
}));
