import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { SPACING } from '../../theme/layout';
import { FONTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useFieldBoxStyles } from './useFieldBoxStyles';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Shown inside the box, after the text. */
  unit?: string;
  /** Uses the value font and the decimal keypad. */
  isNumeric?: boolean;
  isInvalid?: boolean;
}

/** A text box. In a form, use `TextField`. */
export function Input({
  icon,
  unit,
  isNumeric = false,
  isInvalid = false,
  onBlur,
  onFocus,
  ...props
}: InputProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
      {icon && <Icon name={icon} size={18} color="muted" />}
      <TextInput
        inputMode={isNumeric ? 'decimal' : undefined}
        // iOS's decimal pad has no return key. This adds a Done button above it.
        enterKeyHint={isNumeric ? 'done' : undefined}
        cursorColor={colors.accent}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={1.5}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isNumeric && props.value !== '' && styles.number,
          props.multiline && styles.multiline,
          { color: colors.text },
          props.style,
        ]}
      />
      {unit ? (
        <AppText variant="caption" color="muted" style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  number: { fontFamily: FONTS.value, fontSize: 22 },
  multiline: { maxHeight: 160, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
