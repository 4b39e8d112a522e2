import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { SwipeRow } from '../../components/lists/SwipeRow';
import type { SideEffect } from '../../database/schema/sideEffects';
import { useFormatter } from '../../hooks/useFormatter';
import { SeverityMeter } from './SeverityMeter';
import { useSideEffectDeletion } from './useSideEffectDeletion';

export function SideEffectRow({ sideEffect }: { sideEffect: SideEffect }): ReactElement {
  const { navigate } = useNavigation();
  const { formatDuration, formatTime } = useFormatter();
  const createDeletion = useSideEffectDeletion();
  const { id, symptom, severity, localTime, durationMin, notes } = sideEffect;
  const details = [formatTime(localTime), durationMin && formatDuration(durationMin), notes];
  return (
    <SwipeRow deletion={createDeletion(sideEffect)}>
      <ListRow
        title={symptom}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<SeverityMeter severity={severity} />}
        trailingLabel={`severity ${severity} of 5`}
        onPress={() => navigate('SideEffectForm', { sideEffectId: id })}
      />
    </SwipeRow>
  );
}
