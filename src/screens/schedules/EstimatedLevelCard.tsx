import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chart } from '../../components/charts/Chart';
import { Select } from '../../components/forms/Select';
import { ModuleCard } from '../../components/ModuleCard';
import { Row, Stack } from '../../components/Stack';
import { ValueText } from '../../components/ValueText';
import {
  getEstimatedLevel,
  listProductsWithHalfLife,
  type ProductWithHalfLife,
} from '../../database/estimatedLevelRepository';
import { formatHalfLife } from '../../domain/doses/describeProduct';
import { createLevelChart, formatLevel } from '../../domain/schedules/levelChart';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useCurrentMinute } from '../../hooks/useTime';
import { createStylesHook } from '../../theme/useTheme';

function LegendItem({ label, dashCount }: { label: string; dashCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.swatch}>
        {Array.from({ length: dashCount }, (_, index) => (
          <View key={index} style={styles.dash} />
        ))}
      </View>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Row>
  );
}

function ProductLevel({ product }: { product: ProductWithHalfLife }): ReactElement {
  const formatter = useFormatter();
  const level = useJournalQuery(getEstimatedLevel, product, useCurrentMinute());
  const chart = useMemo(
    () => createLevelChart(level, product.unit, formatter),
    [level, product.unit, formatter],
  );
  return (
    <>
      <Stack gap="none">
        <ValueText
          value={formatLevel(formatter, level.currentAmount)}
          suffix={`${product.unit} now`}
        />
        <AppText variant="caption" color="secondary">
          {product.name} · half-life {formatHalfLife(formatter, product.halfLifeHours)}
        </AppText>
      </Stack>
      <Chart description={chart} height={170} />
      <Row gap="lg" isWrapping>
        <LegendItem label="Logged" dashCount={1} />
        <LegendItem label="As scheduled" dashCount={3} />
      </Row>
      <AppText variant="caption" color="muted">
        Arithmetic on your own doses and the half-life that you entered. It is not a blood level.
        {level.omittedDoseCount > 0 &&
          ` Left out: ${formatter.formatCount(level.omittedDoseCount, 'dose')} in a unit that does not convert to ${product.unit}.`}
      </AppText>
    </>
  );
}

/** Renders nothing until a product has a half-life. */
export function EstimatedLevelCard(): ReactElement | null {
  const products = useJournalQuery(listProductsWithHalfLife);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  if (!product) return null;
  return (
    <ModuleCard label="Estimated level" icon="pulse">
      {products.length > 1 && (
        <Select
          label="Product"
          options={products.map(({ id, name }) => ({ value: id, label: name }))}
          value={product.id}
          onChange={setSelectedId}
        />
      )}
      <ProductLevel key={product.id} product={product} />
    </ModuleCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  swatch: { width: 22, flexDirection: 'row', gap: 3 },
  dash: { flex: 1, height: 2.5, borderRadius: 1, backgroundColor: colors.accent },
}));
