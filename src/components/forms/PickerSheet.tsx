import { useState, type ComponentType, type ReactElement } from 'react';
import type { InlinePickerProps, PickerRequest } from '../../services/coreServices';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { SheetPanel } from '../overlays/SheetPanel';
import { Stack } from '../Stack';

interface PickerSheetProps {
  request: PickerRequest;
  InlinePicker: ComponentType<InlinePickerProps>;
  onClose(value: string | null): void;
}

export function PickerSheet({ request, InlinePicker, onClose }: PickerSheetProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState(request.value);
  return (
    <SheetPanel title={`Choose a ${request.mode}`} onClose={() => onClose(null)}>
      <Stack align="center">
        <InlinePicker
          {...request}
          value={value}
          colorScheme={colorScheme}
          accentColor={colors.accent}
          onChange={setValue}
        />
      </Stack>
      <Button label="Done" variant="primary" onPress={() => onClose(value)} />
    </SheetPanel>
  );
}
