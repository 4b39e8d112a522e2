import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import type { SiteRecency } from '../../../domain/doses/rotation';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { RECENCY_TONES } from './recencyTones';

const ENTRIES: { recency: SiteRecency; label: string }[] = [
  { recency: 'fresh', label: '0–2 days' },
  { recency: 'recent', label: '3–6 days' },
  { recency: 'rested', label: '7+ days' },
  { recency: 'unused', label: 'Never' },
];

export function RecencyLegend(): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" justify="space-between" isWrapping>
      {ENTRIES.map(({ recency, label }) => {
        const color = colors[RECENCY_TONES[recency]];
        const fill = recency === 'unused' ? styles.dashed : { backgroundColor: color };
        return (
          <Row key={recency} gap="xs">
            <View style={[styles.dot, { borderColor: color }, fill]} />
            <AppText variant="small" color="muted">
              {label}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill, borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
});
