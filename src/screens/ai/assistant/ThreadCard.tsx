import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SwipeRow } from '../../../components/lists/SwipeRow';
import type { ChatThread } from '../../../database/schema/chat';
import { toTimestamp } from '../../../domain/time/timestamp';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useTime';
import { useThreadDeletion } from './useThreadDeletion';

export function ThreadCard({ thread }: { thread: ChatThread }): ReactElement {
  const { navigate } = useNavigation();
  const { clock } = useServices();
  const { formatDay, formatTime } = useFormatter();
  const today = useToday();
  const deletion = useThreadDeletion(thread.id);
  const { localDate, localTime } = toTimestamp(thread.updatedAt, clock.getTimeZone());
  return (
    <SwipeRow deletion={deletion} isCard>
      <ListCard>
        <ListRow
          icon="chatbubble"
          title={thread.title}
          subtitle={`${formatDay(localDate, today)} · ${formatTime(localTime)}`}
          onPress={() => navigate('Conversation', { threadId: thread.id })}
        />
      </ListCard>
    </SwipeRow>
  );
}
