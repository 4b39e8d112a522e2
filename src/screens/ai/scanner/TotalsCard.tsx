import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PickedPhotoImage } from '../../../components/photos/PhotoImage';
import { Row, Stack } from '../../../components/Stack';
import { ValueText } from '../../../components/ValueText';
import { sumMealItems, type MealItem } from '../../../domain/food/nutrients';
import { useFormatter } from '../../../hooks/useFormatter';
import type { PickedPhoto } from '../../../services/photos/photoPicker';
import { RADIUS, SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';

const MACROS = [
  { key: 'proteinG', label: 'Protein', tone: 'success' },
  { key: 'carbsG', label: 'Carbs', tone: 'warning' },
  { key: 'fatG', label: 'Fat', tone: 'danger' },
] as const;

interface TotalsCardProps {
  photo: PickedPhoto;
  items: MealItem[];
  children: ReactNode;
}

export function TotalsCard({ photo, items, children }: TotalsCardProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { getToneColors } = useTheme();
  const totals = sumMealItems(items);
  return (
    <Card tone="success">
      <Row gap="lg">
        <PickedPhotoImage photo={photo} label="Your meal" style={styles.photo} />
        <Stack gap="none" isFlexible aria-live="polite">
          <AppText variant="label" color="secondary">
            Estimate
          </AppText>
          <ValueText variant="valueHero" value={formatNumber(totals.kcal)} suffix="kcal" />
        </Stack>
      </Row>
      <Row align="stretch">
        {MACROS.map(({ key, label, tone }) => {
          const { tint, onTint } = getToneColors(tone);
          return (
            <View key={key} accessible style={[styles.macro, { backgroundColor: tint }]}>
              <AppText variant="captionStrong" style={{ color: onTint }}>
                {label}
              </AppText>
              <ValueText variant="value" value={formatNumber(totals[key])} suffix="g" />
            </View>
          );
        })}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 88, height: 88 },
  macro: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.field },
});
