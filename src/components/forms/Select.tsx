import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { DividedList } from '../lists/DividedList';
import { ListRow } from '../lists/ListRow';
import { SheetPanel } from '../overlays/SheetPanel';
import { useOverlayPrompt } from '../overlays/useOverlayPrompt';
import type { ChoiceProps, Option } from '../SegmentedControl';
import { PickerBox } from './PickerBox';

export interface SelectOption<Value> extends Option<Value> {
  description?: string;
}

interface SelectProps<Value> extends ChoiceProps<Value> {
  options: readonly SelectOption<Value>[];
  isInvalid?: boolean;
}

/** A box that opens a sheet of options. In a form, use `ChoiceField`. */
export function Select<Value>({
  label,
  options,
  value,
  isInvalid,
  onChange,
}: SelectProps<Value>): ReactElement {
  const prompt = useOverlayPrompt();

  async function pickOption(): Promise<void> {
    const pickedOption = await prompt<Option<Value> | null>((resolve) => (
      <SheetPanel title={label} onClose={() => resolve(null)}>
        <DividedList>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon name="checkmark" color="accent" />}
              trailingLabel={option.value === value ? 'selected' : undefined}
              onPress={() => resolve(option)}
            />
          ))}
        </DividedList>
      </SheetPanel>
    ));
    if (pickedOption) onChange(pickedOption.value);
  }

  return (
    <PickerBox
      label={label}
      text={options.find((option) => option.value === value)?.label ?? null}
      icon="chevron-down"
      isInvalid={isInvalid}
      onPress={pickOption}
    />
  );
}
