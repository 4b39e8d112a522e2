import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { FixedScreen } from '../../../components/screen/FixedScreen';
import { listMessages } from '../../../database/chatRepository';
import { useDeletion } from '../../../hooks/useDeletion';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useHasPremium } from '../../../hooks/usePremium';
import type { RouteProps } from '../../../navigation/routes';
import { useIsOnline } from '../useIsOnline';
import { Composer } from './Composer';
import { EducationalBanner } from './EducationalBanner';
import { MessageList } from './MessageList';
import { useQuestionDraft } from './useQuestionDraft';
import { useReplyRequest } from './useReplyRequest';
import { useThreadDeletion } from './useThreadDeletion';

export function ConversationScreen({ route }: RouteProps<'Conversation'>): ReactElement {
  const { threadId, isNew } = route.params;
  const { records: messages, loadMore } = usePagedQuery(listMessages, threadId);
  const { isPending, errorMessage, requestReply } = useReplyRequest(threadId);
  const draft = useQuestionDraft(threadId, requestReply);
  const deletion = useThreadDeletion(threadId);
  const confirmDeletion = useDeletion();
  const hasPremium = useHasPremium();
  const isOnline = useIsOnline();
  const canRetry = hasPremium && isOnline && !isPending && messages.at(-1)?.role === 'user';

  const requestFirstReply = useEffectEvent(requestReply);
  useEffect(() => {
    if (isNew) void requestFirstReply();
  }, [isNew]);

  return (
    <FixedScreen
      title="Assistant"
      toolbar={<EducationalBanner />}
      actions={
        <IconButton
          icon="trash-outline"
          label="Delete conversation"
          tone="danger"
          onPress={async () => {
            if (await confirmDeletion(deletion)) draft.leaveScreen();
          }}
        />
      }
      footer={<Composer draft={draft} isWaiting={isPending} />}
    >
      <MessageList messages={messages} isReplyPending={isPending} onStartReached={loadMore}>
        {canRetry && (
          <Notice
            tone={errorMessage ? 'danger' : 'accent'}
            message={errorMessage ?? 'This question has no answer yet.'}
            action={{ label: 'Retry', onPress: requestReply }}
          />
        )}
      </MessageList>
    </FixedScreen>
  );
}
