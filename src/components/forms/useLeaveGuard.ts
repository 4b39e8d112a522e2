import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useConfirm } from '../overlays/useConfirm';

/**
 * Asks before the user leaves a screen with unsaved changes. The returned function leaves without
 * asking, after a save or a deletion.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isFinished, async ({ data }) => {
    const isDiscarding = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isDiscarding) navigation.dispatch(data.action);
  });

  // Goes back one render later, when usePreventRemove has released the screen.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return () => setIsFinished(true);
}
