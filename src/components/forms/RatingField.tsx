import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/layout';
import type { Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

interface RatingFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The words for ratings 1 to 5. */
  stopLabels: readonly string[];
  tone?: Tone;
}

/** Holds a rating from 1 to 5, or null while unrated. Screen readers use the stops. */
export function RatingField<Values extends FieldValues, Output>({
  control,
  name,
  stopLabels,
  tone = 'accent',
  ...layout
}: RatingFieldProps<Values, Output>): ReactElement {
  const theme = useTheme();
  const { tint, onTint } = theme.getToneColors(tone);
  const { field, fieldState } = useController({ control, name });
  const rating: number | null = field.value;
  const activeColor = rating === null ? theme.colors.border : theme.colors[tone];
  return (
    <Field {...layout} error={fieldState.error?.message}>
      <View aria-hidden style={styles.sliderInset}>
        <Slider
          minimumValue={1}
          maximumValue={stopLabels.length}
          step={1}
          value={rating ?? 1}
          tapToSeek
          onValueChange={field.onChange}
          minimumTrackTintColor={activeColor}
          maximumTrackTintColor={theme.colors.track}
          thumbTintColor={activeColor}
          style={styles.slider}
        />
      </View>
      <Row gap="none" align="stretch" role="radiogroup" aria-label={layout.label}>
        {stopLabels.map((stopLabel, index) => {
          const isSelected = rating === index + 1;
          const textStyle = { color: isSelected ? onTint : theme.colors.muted };
          return (
            <Touchable
              key={stopLabel}
              role="radio"
              aria-label={`${index + 1}, ${stopLabel}`}
              aria-checked={isSelected}
              onPress={() => field.onChange(index + 1)}
              style={[styles.stop, isSelected && { backgroundColor: tint }]}
            >
              <AppText variant="value" style={textStyle}>
                {index + 1}
              </AppText>
              <AppText variant="small" maxFontSizeMultiplier={1.1} isCentered style={textStyle}>
                {stopLabel}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  sliderInset: { paddingHorizontal: '6.5%' },
  slider: { height: 40 },
  stop: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: 6,
    borderRadius: RADIUS.field,
  },
});
