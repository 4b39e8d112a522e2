import { showToast } from '../components/overlays/showToast';
import { useConfirm } from '../components/overlays/useConfirm';
import { useServices } from './useServices';

export interface Deletion {
  /** What the user calls the record, in lower case: `dose`, `meal`. */
  noun: string;
  /** What else the deletion changes. */
  consequence?: string;
  onDelete(): void | Promise<void>;
}

/** The returned function asks, deletes and reports. It resolves to whether the record is gone. */
export function useDeletion(): (deletion: Deletion) => Promise<boolean> {
  const confirm = useConfirm();
  const { device } = useServices();

  return async ({ noun, consequence = 'This cannot be undone.', onDelete }) => {
    const isConfirmed = await confirm({
      title: `Delete this ${noun}?`,
      message: consequence,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await onDelete();
    } catch {
      showToast({ message: `The ${noun} could not be deleted. Please try again.`, tone: 'danger' });
      return false;
    }
    device.playHaptic('heavy');
    showToast({ message: `${noun.charAt(0).toUpperCase()}${noun.slice(1)} deleted` });
    return true;
  };
}
