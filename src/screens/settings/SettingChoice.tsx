import type { ReactElement } from 'react';
import { Field } from '../../components/forms/Field';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import type { Settings } from '../../domain/settings/settings';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';

interface SettingChoiceProps<Key extends keyof Settings> {
  settingKey: Key;
  label: string;
  options: readonly Option<Settings[Key]>[];
}

/** Segments that change one setting at once. */
export function SettingChoice<Key extends keyof Settings>({
  settingKey,
  label,
  options,
}: SettingChoiceProps<Key>): ReactElement {
  const value = useSetting(settingKey);
  const updateSettings = useUpdateSettings();
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(newValue) => updateSettings({ [settingKey]: newValue })}
      />
    </Field>
  );
}
