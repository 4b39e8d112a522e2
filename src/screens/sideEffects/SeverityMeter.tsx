import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row, Stack } from '../../components/Stack';
import { SEVERITY_LABELS } from '../../domain/sideEffects/sideEffect';
import { RADIUS } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

export function SeverityMeter({ severity }: { severity: number }): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs" align="flex-end">
      <AppText variant="captionStrong" color="secondary">
        {SEVERITY_LABELS[severity - 1]}
      </AppText>
      <Row style={styles.segments}>
        {SEVERITY_LABELS.map((label, index) => (
          <View key={label} style={[styles.segment, index < severity && styles.filled]} />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segments: { gap: 2 },
  segment: { width: 11, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  filled: { backgroundColor: colors.danger },
}));
