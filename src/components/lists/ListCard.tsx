import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Stack';
import { DividedList } from './DividedList';

interface ListCardProps {
  label?: string;
  /** A total or count at the end of the label row. */
  summary?: string;
  children: ReactNode;
}

/** A card of rows. */
export function ListCard({ label, summary, children }: ListCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {label ? (
        <Row justify="space-between" style={styles.header}>
          <AppText variant="label" color="muted" role="heading">
            {label}
          </AppText>
          {summary ? (
            <AppText variant="caption" color="muted">
              {summary}
            </AppText>
          ) : null}
        </Row>
      ) : null}
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: 0 },
  header: { paddingTop: SPACING.md, paddingBottom: 2 },
});
