import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/forms/Field';
import { Row, Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { listWeekdays } from '../../../domain/schedules/describeSchedule';
import { useFormatter } from '../../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/layout';
import { createStylesHook } from '../../../theme/useTheme';
import type { ScheduleControl } from './scheduleControl';

/** Seven toggles in one row would be narrower than `MIN_TOUCH_SIZE` on most phones. */
const COLUMN_COUNT = 4;

interface DayToggleProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function DayToggle({ label, isSelected, onPress }: DayToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? 'onAccent' : 'secondary'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function WeekdaysField({ control }: { control: ScheduleControl }): ReactElement {
  const weekdays = listWeekdays(useFormatter());
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const isDaily = field.value.length === weekdays.length;

  function toggleWeekday(weekday: number): void {
    const otherDays = field.value.filter((value) => value !== weekday);
    field.onChange(field.value.includes(weekday) ? otherDays : [...otherDays, weekday].sort());
  }

  function toggleDaily(): void {
    field.onChange(isDaily ? [] : weekdays.map(({ weekday }) => weekday).sort());
  }

  const toggles = weekdays.map(({ weekday, name }) => (
    <DayToggle
      key={weekday}
      label={name}
      isSelected={field.value.includes(weekday)}
      onPress={() => toggleWeekday(weekday)}
    />
  ));
  return (
    <Field label="Days" error={fieldState.error?.message}>
      <Stack gap="sm" role="group" aria-label="Days">
        <Row>{toggles.slice(0, COLUMN_COUNT)}</Row>
        <Row>
          {toggles.slice(COLUMN_COUNT)}
          <DayToggle label="Daily" isSelected={isDaily} onPress={toggleDaily} />
        </Row>
      </Stack>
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
}));
