import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Chart } from '../../../components/charts/Chart';
import { ModuleCard } from '../../../components/ModuleCard';
import { Notice } from '../../../components/Notice';
import { ValueText } from '../../../components/ValueText';
import type { PatternRecords } from '../../../database/patternsRepository';
import { analyzeSymptom } from '../../../domain/sideEffects/analyzeSymptom';
import { createTimelineChart } from '../../../domain/sideEffects/patternCharts';
import { filterBySymptom, type SymptomSummary } from '../../../domain/sideEffects/symptoms';
import type { DateRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { AfterDoseCard } from './AfterDoseCard';
import { ProductPatternCard } from './ProductPatternCard';

interface SymptomPatternCardsProps {
  summary: SymptomSummary;
  records: PatternRecords;
  range: DateRange;
}

export function SymptomPatternCards({
  summary,
  records,
  range,
}: SymptomPatternCardsProps): ReactElement {
  const formatter = useFormatter();
  const { clock } = useServices();
  const [productId, setProductId] = useState<string | null>(null);
  const entries = filterBySymptom(records.sideEffects, summary.symptom);
  const pattern = analyzeSymptom({
    ...records,
    entries,
    firstDate: range.from,
    now: clock.getTime(),
  });
  const selected =
    pattern.products.find(({ product }) => product.id === productId) ?? pattern.products[0];
  const severityText = formatter.formatNumber(summary.meanSeverity, 1);
  return (
    <>
      <ModuleCard label={summary.symptom} icon="pulse" tone="danger">
        <ValueText
          variant="valueHero"
          value={formatter.formatNumber(summary.count)}
          suffix={`${summary.count === 1 ? 'time' : 'times'} · average severity ${severityText} / 5`}
        />
        <Chart
          height={150}
          description={createTimelineChart(formatter, range, entries, selected?.doseDates ?? [])}
        />
        <AppText variant="caption" color="muted">
          Dots: severity{selected && ` · ticks: ${selected.product.name} doses`}
        </AppText>
      </ModuleCard>
      <AfterDoseCard pattern={pattern} entryCount={entries.length} />
      {selected && (
        <ProductPatternCard
          patterns={pattern.products}
          selected={selected}
          onSelect={setProductId}
        />
      )}
      <Notice message="These counts show timing, not cause. Talk to a qualified professional about any symptom." />
    </>
  );
}
