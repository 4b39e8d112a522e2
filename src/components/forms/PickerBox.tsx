import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface PickerBoxProps {
  label: string;
  /** Null shows `placeholder`. */
  text: string | null;
  placeholder?: string;
  icon: IconName;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like a text box and opens a picker. Its accessible name is `<label>: <text>`. */
export function PickerBox({
  label,
  text,
  placeholder = 'Choose',
  icon,
  isInvalid = false,
  onPress,
}: PickerBoxProps): ReactElement {
  const styles = useFieldBoxStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      <AppText color={text === null ? 'muted' : 'text'} numberOfLines={2} style={{ flex: 1 }}>
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} size={18} color="muted" />
    </Touchable>
  );
}
