import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import type { ChatMessage } from '../../../database/schema/chat';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../../theme/layout';
import { createStylesHook, useTheme } from '../../../theme/useTheme';
import { ReplyText } from './ReplyText';
import { ReportButton } from './ReportButton';

interface MessageListProps {
  /** Oldest first. */
  messages: ChatMessage[];
  isReplyPending: boolean;
  onStartReached(): void;
  /** Shown below the last message while no reply is pending. */
  children: ReactNode;
}

function MessageBubble({ message }: { message: ChatMessage }): ReactElement {
  const styles = useStyles();
  return message.role === 'user' ? (
    <View style={[styles.bubble, styles.question]}>
      <AppText color="onAccent" selectable>
        {message.text}
      </AppText>
    </View>
  ) : (
    <View style={[styles.bubble, styles.reply]}>
      <ReplyText markdown={message.text} />
      <ReportButton reply={message.text} />
    </View>
  );
}

function PendingBubble(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement('Writing an answer');
  return (
    <Row style={[styles.bubble, styles.reply, styles.pending]}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <AppText color="secondary">Writing an answer</AppText>
    </Row>
  );
}

export function MessageList({
  messages,
  isReplyPending,
  onStartReached,
  children,
}: MessageListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const lastQuestionIndex = messages.findLastIndex(({ role }) => role === 'user');
  const lastMessage = messages.at(-1);

  // A reply is shown from its start; an unanswered question is shown with the footer below it.
  const scrollToLatest = useEffectEvent(() => {
    if (lastMessage?.role === 'user') listRef.current?.scrollToEnd({ animated: false });
    else if (lastQuestionIndex >= 0)
      void listRef.current?.scrollToIndex({ index: lastQuestionIndex });
  });
  useEffect(() => scrollToLatest(), [lastMessage?.id, isReplyPending]);

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.role}
      renderItem={({ item }) => <MessageBubble message={item} />}
      initialScrollIndex={Math.max(0, lastQuestionIndex)}
      onStartReached={onStartReached}
      ListFooterComponent={
        isReplyPending ? <PendingBubble /> : <View style={styles.footer}>{children}</View>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  content: { paddingBottom: SPACING.sm },
  bubble: {
    marginHorizontal: SPACING.lg,
    marginVertical: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: 18,
  },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '80%',
    borderBottomRightRadius: RADIUS.field / 2,
    backgroundColor: colors.accent,
  },
  reply: {
    borderBottomLeftRadius: RADIUS.field / 2,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: 6 },
  pending: { alignSelf: 'flex-start' },
}));
