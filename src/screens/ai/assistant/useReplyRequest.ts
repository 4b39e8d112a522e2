import { AccessibilityInfo } from 'react-native';
import { LIMITS } from '../../../../functions/src/contract';
import { showToast } from '../../../components/overlays/showToast';
import { listMessages, saveReply } from '../../../database/chatRepository';
import { useJournal } from '../../../hooks/useJournal';
import { useServices } from '../../../hooks/useServices';
import { describeSaveError } from '../../../services/describeSaveError';
import { useAiRequest } from '../useAiRequest';

interface ReplyRequest {
  isPending: boolean;
  errorMessage: string | null;
  /** Asks for a reply to the thread's last question. It is saved even if the user has left. */
  requestReply(): Promise<void>;
}

export function useReplyRequest(threadId: string): ReplyRequest {
  const journal = useJournal();
  const { callables, clock, generateId } = useServices();
  const { isPending, errorMessage, send } = useAiRequest();

  async function requestReply(): Promise<void> {
    const history = listMessages(journal.database, LIMITS.messageCount, threadId);
    const question = history.at(-1);
    if (question?.role !== 'user') return;
    const messages = history.map(({ role, text }) => ({ role, text }));
    const response = await send(() => callables.askAssistant({ messages }));
    if (!response) return;
    const reply = { id: generateId(), threadId, text: response.text, at: clock.getTime() };
    try {
      journal.write((database) => saveReply(database, question.id, reply));
      AccessibilityInfo.announceForAccessibility('The assistant has answered');
    } catch (error) {
      showToast({ message: describeSaveError(error), tone: 'danger' });
    }
  }

  return { isPending, errorMessage, requestReply };
}
