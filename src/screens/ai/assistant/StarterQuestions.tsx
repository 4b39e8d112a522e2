import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { DividedList } from '../../../components/lists/DividedList';
import { Row, Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { STARTER_QUESTIONS } from '../../../domain/ai/chat';
import { SPACING } from '../../../theme/layout';
import { useIsOnline } from '../useIsOnline';

export function StarterQuestions({ onSelect }: { onSelect(question: string): void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Card tone="accent" style={styles.card}>
      <Row gap="md">
        <IconTile icon="chatbubbles" size={48} />
        <Stack gap="none" isFlexible>
          <AppText variant="heading" role="heading">
            Curious about something?
          </AppText>
          <AppText variant="caption" color="secondary">
            The assistant cannot see your journal.
          </AppText>
        </Stack>
      </Row>
      <DividedList>
        {STARTER_QUESTIONS.map((question) => (
          <Touchable
            key={question}
            aria-label={question}
            disabled={!isOnline}
            onPress={() => onSelect(question)}
            style={styles.question}
          >
            <AppText>{question}</AppText>
            <Icon name="arrow-forward" size={18} color="accent" />
          </Touchable>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs, gap: SPACING.sm },
  question: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
