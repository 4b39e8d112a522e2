import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/forms/Field';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { listWeekdays } from '../../../domain/schedules/describeSchedule';
import { useFormatter } from '../../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/layout';
import { createStylesHook } from '../../../theme/useTheme';
import type { ScheduleControl } from './scheduleControl';

export function WeekdaysField({ control }: { control: ScheduleControl }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <Field label="Days" error={fieldState.error?.message}>
      <Row gap="xs" role="group" aria-label="Days">
        {listWeekdays(formatter).map(({ weekday, name }) => {
          const isSelected = field.value.includes(weekday);
          const otherDays = field.value.filter((value) => value !== weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              hitSlop={2}
              onPress={() =>
                field.onChange(isSelected ? otherDays : [...otherDays, weekday].sort())
              }
              style={[styles.day, isSelected && styles.selected]}
            >
              <AppText
                variant="small"
                color={isSelected ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
                style={styles.name}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  name: { fontSize: 12 },
}));
