import { useRef } from 'react';
import { showToast, type ToastContent } from '../components/overlays/showToast';
import type { Database } from '../database/database';
import { describeSaveError } from '../services/describeSaveError';
import { useJournal } from './useJournal';
import { useServices } from './useServices';

const DOUBLE_TAP_INTERVAL_MS = 500;

export interface QuickSaveResult extends Omit<ToastContent, 'onUndo'> {
  undo?(database: Database): void;
}

/**
 * Saves without a form. The returned function runs `change` in one transaction and shows its
 * toast, or the reason for a failure. The second call of a double tap is ignored.
 */
export function useQuickSave(): (change: (database: Database) => QuickSaveResult) => void {
  const journal = useJournal();
  const { clock, device } = useServices();
  const lastSaveTime = useRef(-Infinity);

  function writeWithToast(change: (database: Database) => QuickSaveResult): void {
    try {
      const { undo, ...toast } = journal.write(change);
      device.playHaptic('medium');
      const runUndo = (database: Database): QuickSaveResult => {
        undo?.(database);
        return { message: 'Undone' };
      };
      showToast({ ...toast, onUndo: undo && (() => writeWithToast(runUndo)) });
    } catch (error) {
      showToast({ message: describeSaveError(error), tone: 'danger' });
    }
  }

  return (change) => {
    const time = clock.getMonotonicTime();
    if (time - lastSaveTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastSaveTime.current = time;
    writeWithToast(change);
  };
}
