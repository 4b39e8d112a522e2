import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import type { ProductOccurrence } from '../../../database/scheduleOverviewRepository';
import { formatDose } from '../../../domain/doses/formatDose';
import { describeOccurrenceTime } from '../../../domain/schedules/describeOccurrence';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuickSave } from '../../../hooks/useQuickSave';
import { useToday } from '../../../hooks/useTime';
import { skipDose, unskipDose } from '../skipDose';
import { STATUS_STYLES } from '../statusStyles';
import { useOpenDoseForm } from '../useOpenDoseForm';

interface OccurrenceRowProps {
  occurrence: ProductOccurrence;
  /** Set where no heading names the day. */
  showsDate?: boolean;
}

/** A taken occurrence opens its dose. Any other opens a sheet to log, skip or reopen it. */
export function OccurrenceRow({ occurrence, showsDate = false }: OccurrenceRowProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const quickSave = useQuickSave();
  const openDoseForm = useOpenDoseForm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { product, status } = occurrence;
  const statusStyle = STATUS_STYLES[status];
  const dose = formatDose(formatter, occurrence);
  const dateAndTime = describeOccurrenceTime(occurrence, today, formatter);

  function closeSheetAndRun(action: () => void): void {
    setIsSheetOpen(false);
    action();
  }

  return (
    <>
      <ListRow
        title={product.name}
        subtitle={`${showsDate ? dateAndTime : formatter.formatTime(occurrence.localTime)} · ${dose}`}
        trailing={<Badge {...statusStyle} />}
        trailingLabel={statusStyle.label}
        onPress={() => (status === 'taken' ? openDoseForm(occurrence) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <Sheet title={product.name} onClose={() => setIsSheetOpen(false)}>
          <AppText color="secondary">
            {statusStyle.label}: {dateAndTime} · {dose}
          </AppText>
          {status !== 'skipped' && product.deletedAt === null && (
            <Button
              label={status === 'overdue' ? 'Log it late' : 'Log dose'}
              variant="primary"
              icon="checkmark"
              onPress={() => closeSheetAndRun(() => openDoseForm(occurrence))}
            />
          )}
          <Button
            label={status === 'skipped' ? 'Undo skip' : 'Skip'}
            onPress={() => {
              const change = status === 'skipped' ? unskipDose : skipDose;
              closeSheetAndRun(() => quickSave((database) => change(database, occurrence)));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
