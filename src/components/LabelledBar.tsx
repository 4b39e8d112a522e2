import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/theme';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Row, Stack } from './Stack';

interface LabelledBarProps {
  label: string;
  /** States `value` and `max` in words. */
  summary: string;
  value: number;
  max: number;
  tone: Tone;
}

/** A progress bar under its name and its numbers. */
export function LabelledBar({ label, summary, ...bar }: LabelledBarProps): ReactElement {
  return (
    <Stack gap="xs">
      <Row justify="space-between" isWrapping style={styles.labels}>
        <AppText variant="captionStrong">{label}</AppText>
        <AppText variant="caption" color="muted">
          {summary}
        </AppText>
      </Row>
      <ProgressBar {...bar} label={label} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  labels: { rowGap: 0 },
});
