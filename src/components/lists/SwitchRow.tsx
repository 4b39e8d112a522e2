import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, isDisabled, onChange, ...row }: SwitchRowProps): ReactElement {
  const { colors, switchThumb } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessible
          // Switch, unlike View, does not translate aria-label for the native screen readers.
          accessibilityLabel={row.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={switchThumb}
          trackColor={{ false: colors.border, true: colors.accent }}
        />
      }
    />
  );
}
