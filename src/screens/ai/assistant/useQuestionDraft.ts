import { useRef, useState } from 'react';
import { useLeaveGuard } from '../../../components/forms/useLeaveGuard';
import { showToast } from '../../../components/overlays/showToast';
import { saveQuestion } from '../../../database/chatRepository';
import { useJournal } from '../../../hooks/useJournal';
import { useServices } from '../../../hooks/useServices';
import { describeSaveError } from '../../../services/describeSaveError';
import { useConsentPrompt } from '../useConsentPrompt';

export interface QuestionDraft {
  text: string;
  setText(text: string): void;
  /** Saves `question` after consent. If it is not saved, `text` stays. */
  submit(question: string): Promise<void>;
  /** Leaves the screen without asking about `text`. */
  leaveScreen(): void;
}

/** A null `threadId` starts a new thread with each question. */
export function useQuestionDraft(
  threadId: string | null,
  onSaved: (threadId: string) => void,
): QuestionDraft {
  const journal = useJournal();
  const { clock, generateId } = useServices();
  const requireConsent = useConsentPrompt();
  const [text, setText] = useState('');
  const leaveScreen = useLeaveGuard(text.trim() !== '');
  // A ref, because both taps of a double tap can arrive before the next render.
  const isSubmitting = useRef(false);

  async function submit(question: string): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    const hasConsent = await requireConsent();
    isSubmitting.current = false;
    if (!hasConsent) return;
    const message = {
      id: generateId(),
      threadId: threadId ?? generateId(),
      text: question.trim(),
      at: clock.getTime(),
    };
    try {
      journal.write((database) => saveQuestion(database, message));
    } catch (error) {
      showToast({ message: describeSaveError(error), tone: 'danger' });
      return;
    }
    if (question === text) setText('');
    onSaved(message.threadId);
  }

  return { text, setText, submit, leaveScreen };
}
