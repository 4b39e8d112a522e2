import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ValueText } from '../../components/ValueText';
import { getLabFlag, LAB_FLAG_LABELS } from '../../domain/labs/labFlag';
import type { LabResult } from '../../domain/labs/labResult';
import {
  formatLabResult,
  formatLabValue,
  formatReferenceRange,
} from '../../domain/labs/labValueText';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/layout';
import { FlagBadge } from './FlagBadge';
import { RangeGauge } from './RangeGauge';

interface MarkerCardProps {
  result: LabResult;
  /** Set where the screen already names the panel's date. */
  isDateHidden?: boolean;
}

/** One result with its flag. It opens the marker's history. */
export function MarkerCard({ result, isDateHidden = false }: MarkerCardProps): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const flag = getLabFlag(result);
  const range = formatReferenceRange(formatter, result);
  const date = formatter.formatDate(result.localDate, 'medium');
  const label = [result.name, formatLabResult(formatter, result), LAB_FLAG_LABELS[flag], date];
  return (
    <Touchable
      aria-label={label.join(', ')}
      onPress={() => navigate('LabMarker', { nameKey: result.nameKey })}
    >
      <Card style={styles.card}>
        <Row gap="md">
          <Stack gap="none" isFlexible>
            <AppText variant="bodyStrong" numberOfLines={3}>
              {result.name}
            </AppText>
            {!isDateHidden && (
              <AppText variant="caption" color="muted">
                {date}
              </AppText>
            )}
          </Stack>
          <View style={styles.value}>
            <ValueText value={formatLabValue(formatter, result)} suffix={result.unit} />
          </View>
        </Row>
        {range !== null && (
          <>
            {result.comparator === null && <RangeGauge result={result} />}
            <Row justify="space-between" isWrapping>
              <AppText variant="caption" color="muted">
                Reference {range}
              </AppText>
              <FlagBadge flag={flag} />
            </Row>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  value: { maxWidth: '60%' },
});
