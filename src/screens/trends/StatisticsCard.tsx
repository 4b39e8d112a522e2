import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';

export interface Statistic {
  label: string;
  /** Null when the period has too few entries. */
  value: string | null;
}

/** Labelled figures, two to a row. */
export function StatisticsCard({ statistics }: { statistics: Statistic[] }): ReactElement {
  return (
    <Card>
      <Row gap="md" align="flex-start" isWrapping>
        {statistics.map(({ label, value }) => (
          <Stack
            key={label}
            gap="none"
            accessible
            role="group"
            aria-label={`${label}: ${value ?? 'not enough entries'}`}
            style={styles.statistic}
          >
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText variant="value" color={value === null ? 'muted' : 'text'}>
              {value ?? '–'}
            </AppText>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistic: { flexBasis: '40%', flexGrow: 1 },
});
