import type { ReactElement, ReactNode } from 'react';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Stack';
import { ValueText } from '../../../components/ValueText';
import { getGoals } from '../../../database/goalsRepository';
import { getWaterSeries } from '../../../database/waterRepository';
import { formatDrink } from '../../../domain/food/formatFood';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';

interface WaterProgressProps {
  localDate: LocalDate;
  /** Buttons beside the total. They wrap below it on a narrow screen. */
  actions?: ReactNode;
}

/** The water of one day, against the goal. */
export function WaterProgress({ localDate, actions }: WaterProgressProps): ReactElement {
  const formatter = useFormatter();
  const { waterMl: goalMl } = useJournalQuery(getGoals);
  const [day] = useJournalQuery(getWaterSeries, { from: localDate, to: localDate });
  const totalMl = day?.y ?? 0;
  const total = (
    <ValueText
      value={formatter.formatVolume(totalMl)}
      suffix={`/ ${formatDrink(formatter, goalMl)}`}
    />
  );
  return (
    <>
      {actions ? (
        <Row justify="space-between" isWrapping>
          {total}
          <Row>{actions}</Row>
        </Row>
      ) : (
        total
      )}
      <ProgressBar label="Water" value={totalMl} max={goalMl} tone="water" />
    </>
  );
}
