import { Keyboard } from 'react-native';
import { PickerSheet } from '../components/forms/PickerSheet';
import { useOverlayPrompt } from '../components/overlays/useOverlayPrompt';
import type { PickerRequest } from '../services/coreServices';
import { useServices } from './useServices';

/** The returned function opens the platform's picker. It resolves to null when dismissed. */
export function useDateTimePicker(): (request: PickerRequest) => Promise<string | null> {
  const { dateTimePicker } = useServices();
  const prompt = useOverlayPrompt();

  return (request) => {
    Keyboard.dismiss();
    if (dateTimePicker.presentation === 'dialog') return dateTimePicker.open(request);
    return prompt<string | null>((resolve) => (
      <PickerSheet request={request} InlinePicker={dateTimePicker.InlinePicker} onClose={resolve} />
    ));
  };
}
