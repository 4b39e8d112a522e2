import { ConfirmDialog, type Confirmation } from './ConfirmDialog';
import { useOverlayPrompt } from './useOverlayPrompt';

/** The returned function shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const prompt = useOverlayPrompt();
  return (confirmation) =>
    prompt<boolean>((resolve) => <ConfirmDialog {...confirmation} onClose={resolve} />);
}
