import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { LabelledBar } from '../../../components/LabelledBar';
import { ProgressRing } from '../../../components/ProgressRing';
import { Row, Stack } from '../../../components/Stack';
import { getGoals } from '../../../database/goalsRepository';
import { findNutrientTotals } from '../../../database/mealsRepository';
import type { Nutrients } from '../../../domain/food/nutrients';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { MACRO_FIELDS } from './macroFields';

const NO_MEALS: Nutrients = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

interface NutritionSummaryProps {
  localDate: LocalDate;
  ringValue: 'eaten' | 'remaining';
}

/** The calorie ring and the macro bars of one day, against the goals. */
export function NutritionSummary({ localDate, ringValue }: NutritionSummaryProps): ReactElement {
  const { formatNumber } = useFormatter();
  const goals = useJournalQuery(getGoals);
  const totals = useJournalQuery(findNutrientTotals, localDate) ?? NO_MEALS;
  const remainingKcal = goals.kcal - Math.round(totals.kcal);
  const ring = {
    eaten: { kcal: totals.kcal, caption: `of ${formatNumber(goals.kcal)} kcal` },
    remaining: {
      kcal: Math.abs(remainingKcal),
      caption: remainingKcal < 0 ? 'kcal over' : 'kcal left',
    },
  }[ringValue];
  return (
    <Row gap="lg">
      <ProgressRing value={totals.kcal} max={goals.kcal} size={112} strokeWidth={10}>
        <Stack gap="none" align="center" accessible>
          <AppText variant="valueLarge" maxFontSizeMultiplier={1.1} style={{ marginTop: -6 }}>
            {formatNumber(ring.kcal)}
          </AppText>
          <AppText
            variant="small"
            color="muted"
            maxFontSizeMultiplier={1}
            style={{ marginTop: -4 }}
          >
            {ring.caption}
          </AppText>
        </Stack>
      </ProgressRing>
      <Stack gap="sm" isFlexible>
        {MACRO_FIELDS.map(({ name, label, tone }) => {
          const grams = totals[name];
          return (
            <LabelledBar
              key={name}
              label={label}
              summary={`${grams === null ? '–' : formatNumber(grams)} / ${formatNumber(goals[name])} g`}
              value={grams ?? 0}
              max={goals[name]}
              tone={tone}
            />
          );
        })}
      </Stack>
    </Row>
  );
}
