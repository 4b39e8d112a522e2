import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { VirtualList } from '../../../components/lists/VirtualList';
import { FixedScreen } from '../../../components/screen/FixedScreen';
import { listThreads } from '../../../database/chatRepository';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useHasPremium } from '../../../hooks/usePremium';
import type { RouteProps } from '../../../navigation/routes';
import { SPACING } from '../../../theme/layout';
import { PremiumGate } from '../../premium/PremiumGate';
import { Composer } from './Composer';
import { EducationalBanner } from './EducationalBanner';
import { StarterQuestions } from './StarterQuestions';
import { ThreadCard } from './ThreadCard';
import { useQuestionDraft } from './useQuestionDraft';

export function AssistantScreen({ navigation }: RouteProps<'Assistant'>): ReactElement {
  const hasPremium = useHasPremium();
  const { records: threads, loadMore } = usePagedQuery(listThreads);
  const draft = useQuestionDraft(null, (threadId) =>
    navigation.navigate('Conversation', { threadId, isNew: true }),
  );
  // Existing conversations are the user's records, so they stay readable without Premium.
  const Gate = threads.length > 0 ? Fragment : PremiumGate;
  return (
    <Gate>
      <FixedScreen
        title="Assistant"
        toolbar={<EducationalBanner />}
        footer={<Composer draft={draft} />}
      >
        <VirtualList
          items={threads}
          getKey={(thread) => thread.id}
          renderItem={(thread) => <ThreadCard thread={thread} />}
          onEndReached={loadMore}
          header={
            <>
              {hasPremium && <StarterQuestions onSelect={draft.submit} />}
              <AppText
                variant="label"
                color="secondary"
                role="heading"
                style={{ marginTop: SPACING.xs }}
              >
                Conversations
              </AppText>
            </>
          }
          emptyState={
            <AppText color="secondary">None yet. They are kept only on this phone.</AppText>
          }
        />
      </FixedScreen>
    </Gate>
  );
}
