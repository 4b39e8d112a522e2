import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { Row } from '../../components/Stack';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useTime';
import { MealsCard } from './meals/MealsCard';
import { NutritionSummary } from './meals/NutritionSummary';
import { useSelectedDate } from './useSelectedDate';
import { DrinksCard } from './water/DrinksCard';
import { WaterCard } from './water/WaterCard';
import { WeekStrip } from './WeekStrip';

export function FoodScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { formatDay } = useFormatter();
  const openPicker = useDateTimePicker();
  const today = useToday();
  const [localDate, selectDate] = useSelectedDate();

  async function pickDate(): Promise<void> {
    const pickedDate = await openPicker({ mode: 'date', value: localDate, maximumDate: today });
    if (pickedDate !== null) selectDate(pickedDate);
  }

  return (
    <Screen
      title="Food"
      subtitle={formatDay(localDate, today)}
      actions={
        <>
          {localDate !== today && (
            <Button label="Today" isCompact onPress={() => selectDate(today)} />
          )}
          <IconButton icon="calendar-outline" label="Choose a day" onPress={pickDate} />
        </>
      }
      toolbar={<WeekStrip selectedDate={localDate} onSelect={selectDate} />}
    >
      <Card tone="success">
        <NutritionSummary localDate={localDate} ringValue="remaining" />
      </Card>
      <Row align="stretch">
        <Button
          label="Add meal"
          icon="add"
          variant="primary"
          isFlexible
          onPress={() => navigate('MealForm', { localDate })}
        />
        <Button
          label="Scan meal"
          icon="camera"
          variant="outlined"
          isCompact
          isFlexible
          onPress={() => navigate('MealScanner', { localDate })}
        />
      </Row>
      <MealsCard localDate={localDate} />
      <WaterCard localDate={localDate} />
      <DrinksCard localDate={localDate} />
    </Screen>
  );
}
