import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'accent' : 'secondary'}
                maxFontSizeMultiplier={1.3}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  // Segments that do not fit move to a second row, so that no label breaks inside a word.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.button,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 3,
  },
  face: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: 10 },
  selectedFace: { backgroundColor: colors.card, boxShadow: shadows.card },
}));
