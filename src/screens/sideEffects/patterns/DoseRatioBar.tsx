import type { ReactElement } from 'react';
import { LabelledBar } from '../../../components/LabelledBar';
import { formatDoseRatio } from '../../../domain/sideEffects/patternCharts';
import type { DoseRatio } from '../../../domain/sideEffects/patterns';
import { useFormatter } from '../../../hooks/useFormatter';

export function DoseRatioBar({ label, ratio }: { label: string; ratio: DoseRatio }): ReactElement {
  return (
    <LabelledBar
      label={label}
      summary={`after ${formatDoseRatio(useFormatter(), ratio)}`}
      value={ratio.followedCount}
      max={ratio.doseCount}
      tone="danger"
    />
  );
}
