import type { ReactElement } from 'react';
import type { InlinePickerProps } from '../../src/services/coreServices';

export function BrowserDateTimeInput({
  mode,
  value,
  maximumDate,
  colorScheme,
  onChange,
}: InlinePickerProps): ReactElement {
  return (
    <input
      aria-label={`Picked ${mode}`}
      type={mode}
      defaultValue={value}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ colorScheme, fontSize: 20, padding: 12 }}
    />
  );
}
