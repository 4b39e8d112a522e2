import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ModuleCard } from '../../../components/ModuleCard';
import { Row } from '../../../components/Stack';
import { hasMeals } from '../../../database/mealsRepository';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import { SPACING } from '../../../theme/layout';
import { NutritionSummary } from './NutritionSummary';

export function NutritionHomeCard(): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const hasHistory = useJournalQuery(hasMeals);
  const button = { tone: 'success', isCompact: true } as const;
  const openForm = (): void => navigate('MealForm', {});
  return (
    <ModuleCard
      label="Nutrition"
      icon="flame"
      tone="success"
      onPress={() => navigate('Tabs', { screen: 'Food' })}
    >
      {hasHistory ? (
        <>
          <NutritionSummary localDate={today} ringValue="eaten" />
          <Row align="stretch" style={{ marginTop: SPACING.xs }}>
            <Button {...button} label="Add meal" icon="add" isFlexible onPress={openForm} />
            <Button
              {...button}
              label="Repeat"
              accessibilityLabel="Repeat a meal"
              icon="repeat"
              isFlexible
              onPress={() => navigate('RepeatMeal', {})}
            />
          </Row>
        </>
      ) : (
        <>
          <AppText variant="caption" color="muted">
            Calories and macros against your goals.
          </AppText>
          <Button {...button} label="Add first meal" onPress={openForm} />
        </>
      )}
    </ModuleCard>
  );
}
