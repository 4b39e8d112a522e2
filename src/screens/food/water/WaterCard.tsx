import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ModuleCard } from '../../../components/ModuleCard';
import type { LocalDate } from '../../../domain/time/localDate';
import { QuickWaterButton } from './QuickWaterButton';
import { WaterProgress } from './WaterProgress';

export function WaterCard({ localDate }: { localDate: LocalDate }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ModuleCard label="Water" icon="water" tone="water">
      <WaterProgress
        localDate={localDate}
        actions={
          <>
            <QuickWaterButton localDate={localDate} />
            <Button
              label="Other"
              accessibilityLabel="Other amount of water"
              tone="water"
              isCompact
              onPress={() => navigate('WaterForm', { localDate })}
            />
          </>
        }
      />
    </ModuleCard>
  );
}
