import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Chart } from '../../../components/charts/Chart';
import { Select } from '../../../components/forms/Select';
import { ModuleCard } from '../../../components/ModuleCard';
import { Stack } from '../../../components/Stack';
import { formatDose } from '../../../domain/doses/formatDose';
import type { ProductPattern } from '../../../domain/sideEffects/analyzeSymptom';
import {
  createDaysSinceDoseChart,
  describePeakDay,
} from '../../../domain/sideEffects/patternCharts';
import { WINDOW_HOURS } from '../../../domain/sideEffects/patterns';
import { useFormatter } from '../../../hooks/useFormatter';
import { DoseRatioBar } from './DoseRatioBar';

interface ProductPatternCardProps {
  patterns: ProductPattern[];
  selected: ProductPattern;
  onSelect(productId: string): void;
}

export function ProductPatternCard({
  patterns,
  selected,
  onSelect,
}: ProductPatternCardProps): ReactElement {
  const formatter = useFormatter();
  return (
    <ModuleCard label="By product" icon="cube">
      <Stack gap="lg">
        <Select
          label="Product"
          options={patterns.map(({ product }) => ({ value: product.id, label: product.name }))}
          value={selected.product.id}
          onChange={onSelect}
        />
        <Stack gap="xs">
          <AppText variant="heading" role="heading">
            By days since the dose
          </AppText>
          <AppText variant="caption" color="muted">
            {describePeakDay(formatter, selected.byDay)}
          </AppText>
          <Chart description={createDaysSinceDoseChart(formatter, selected.byDay)} />
        </Stack>
        <Stack>
          <Stack gap="xs">
            <AppText variant="heading" role="heading">
              By dose size
            </AppText>
            <AppText variant="caption" color="muted">
              Within {WINDOW_HOURS} hours of the dose.
            </AppText>
          </Stack>
          {selected.byDoseSize.map((ratio, index) => (
            <DoseRatioBar key={index} label={formatDose(formatter, ratio.size)} ratio={ratio} />
          ))}
        </Stack>
      </Stack>
    </ModuleCard>
  );
}
