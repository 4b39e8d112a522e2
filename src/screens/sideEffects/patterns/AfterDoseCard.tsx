import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ModuleCard } from '../../../components/ModuleCard';
import { Stack } from '../../../components/Stack';
import type { SymptomPattern } from '../../../domain/sideEffects/analyzeSymptom';
import { WINDOW_HOURS } from '../../../domain/sideEffects/patterns';
import { useFormatter } from '../../../hooks/useFormatter';
import { DoseRatioBar } from './DoseRatioBar';

interface AfterDoseCardProps {
  pattern: SymptomPattern;
  entryCount: number;
}

export function AfterDoseCard({ pattern, entryCount }: AfterDoseCardProps): ReactElement {
  const { navigate } = useNavigation();
  const { formatCount, formatNumber } = useFormatter();
  return (
    <ModuleCard label={`Within ${WINDOW_HOURS} hours of a dose`} icon="time">
      {pattern.products.length === 0 ? (
        <>
          <AppText color="secondary">No doses in this period to compare with.</AppText>
          <Button label="Log a dose" isCompact onPress={() => navigate('DoseForm', {})} />
        </>
      ) : (
        <Stack>
          {pattern.products.map(({ product, withinWindow }) => (
            <DoseRatioBar key={product.id} label={product.name} ratio={withinWindow} />
          ))}
          <AppText variant="caption" color="muted">
            {formatNumber(entryCount - pattern.withoutDoseCount)} of{' '}
            {formatCount(entryCount, 'entry', 'entries')} had a dose in the {WINDOW_HOURS} hours
            before.
          </AppText>
        </Stack>
      )}
    </ModuleCard>
  );
}
