import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { deleteWaterLog, saveWaterLog } from '../../../database/waterRepository';
import { formatDrink } from '../../../domain/food/formatFood';
import type { LocalDate } from '../../../domain/time/localDate';
import { useDayTimestampReader } from '../../../hooks/useDayTimestampReader';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuickSave } from '../../../hooks/useQuickSave';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSettings';

/** Logs `quickWaterMl` in one tap, with Undo. `localDate` defaults to the day of the tap. */
export function QuickWaterButton({ localDate }: { localDate?: LocalDate }): ReactElement {
  const { generateId } = useServices();
  const readTimestamp = useDayTimestampReader(localDate);
  const quickSave = useQuickSave();
  const ml = useSetting('quickWaterMl');
  const amountText = formatDrink(useFormatter(), ml);

  function addDrink(): void {
    quickSave((database) => {
      const id = generateId();
      saveWaterLog(database, { id, ml, ...readTimestamp() });
      return {
        message: `${amountText} of water added`,
        undo: (current) => deleteWaterLog(current, id),
      };
    });
  }

  return (
    <Button
      label={amountText}
      accessibilityLabel={`Add ${amountText} of water`}
      icon="add"
      tone="water"
      isCompact
      onPress={addDrink}
    />
  );
}
