import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row, Stack } from '../../../components/Stack';
import { ValueText } from '../../../components/ValueText';
import type { InventoryItem } from '../../../database/inventoryRepository';
import { toDisplayQuantity } from '../../../domain/doses/convertDose';
import { describeOutlook, describePackaging } from '../../../domain/doses/describeProduct';
import { formatDoseParts } from '../../../domain/doses/formatDose';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTime';
import { ALERT_STYLES } from './alertStyles';
import { FORM_ICONS } from './formIcons';

/** What is left of a product, for a card. */
export function StockSummary({ item }: { item: InventoryItem }): ReactElement {
  const formatter = useFormatter();
  const { product, alerts } = item;
  const outlook = describeOutlook(formatter, item, useToday());
  const tone = alerts[0] ? ALERT_STYLES[alerts[0]].tone : 'accent';
  const stock = toDisplayQuantity(product.quantityOnHand, product);
  return (
    <Stack gap="sm">
      {/* A long name takes the whole line, and the quantity wraps below it. */}
      <Row justify="space-between" isWrapping>
        <Row gap="md" style={styles.shrinkable}>
          <IconTile icon={FORM_ICONS[product.form]} tone={tone} />
          <Stack gap="none" style={styles.shrinkable}>
            <AppText variant="bodyStrong">{product.name}</AppText>
            <AppText variant="caption" color="muted">
              {describePackaging(formatter, product)}
            </AppText>
          </Stack>
        </Row>
        <ValueText {...formatDoseParts(formatter, stock)} />
      </Row>
      <ProgressBar
        label={`Stock of ${product.name}`}
        value={product.quantityOnHand}
        max={product.restockedQuantity}
        tone={tone}
      />
      {(outlook !== null || alerts.length > 0) && (
        <Row justify="space-between" isWrapping>
          <AppText variant="caption" color="muted">
            {outlook}
          </AppText>
          <Row gap="xs">
            {alerts.map((alert) => {
              const { label, icon, tone: alertTone } = ALERT_STYLES[alert];
              return <Badge key={alert} label={label} icon={icon} tone={alertTone} />;
            })}
          </Row>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
});
