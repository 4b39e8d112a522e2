import type { ReactElement } from 'react';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { ValueText } from '../../components/ValueText';
import { getExtent } from '../../domain/charts/valueScale';
import type { ImportPlan } from '../../domain/import/planImport';
import type { ImportKind } from '../../domain/import/validateEntries';
import { useFormatter } from '../../hooks/useFormatter';

const KIND_ROWS: (ListRowProps & { kind: ImportKind })[] = [
  { kind: 'injections', title: 'Doses', icon: 'body' },
  { kind: 'weights', title: 'Weights', icon: 'scale' },
  { kind: 'sideEffects', title: 'Side effects', icon: 'pulse', tone: 'danger' },
  { kind: 'meals', title: 'Days of nutrition', icon: 'restaurant', tone: 'success' },
  { kind: 'waterTotals', title: 'Days of water', icon: 'water', tone: 'water' },
];

function formatRange(
  values: number[],
  formatValue: (value: number) => string,
  unit: string,
): string | undefined {
  if (values.length === 0) return undefined;
  const [min, max] = getExtent(values).map((value) => formatValue(value));
  return `${min === max ? min : `${min} to ${max}`} ${unit}`;
}

interface RecordCountsCardProps {
  label: string;
  plan: ImportPlan;
}

export function RecordCountsCard({ label, plan }: RecordCountsCardProps): ReactElement {
  const { formatNumber, formatVolume, formatWeight, volumeUnit, weightUnit } = useFormatter();
  const { newRecords } = plan;

  // A range makes a wrong unit visible before the import.
  const subtitles: Partial<Record<ImportKind, string>> = {
    weights: formatRange(
      newRecords.weights.map(({ value }) => value),
      formatWeight,
      weightUnit,
    ),
    waterTotals: formatRange(
      newRecords.waterTotals.map(({ ml }) => ml),
      formatVolume,
      `${volumeUnit} a day`,
    ),
  };

  return (
    <ListCard label={label}>
      {KIND_ROWS.filter(({ kind }) => newRecords[kind].length > 0).map(({ kind, ...row }) => (
        <ListRow
          key={kind}
          {...row}
          subtitle={subtitles[kind]}
          trailing={<ValueText variant="value" value={formatNumber(newRecords[kind].length)} />}
        />
      ))}
    </ListCard>
  );
}
