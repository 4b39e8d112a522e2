import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import type { RouteProps } from '../../navigation/routes';
import { UnitsCard } from '../settings/UnitsCard';

export function PreferencesScreen({ navigation }: RouteProps<'Preferences'>): ReactElement {
  return (
    <Screen
      title="Make it yours"
      subtitle="Step 1 of 2"
      footer={
        <Button label="Next" variant="primary" onPress={() => navigation.navigate('FirstGoals')} />
      }
    >
      <UnitsCard />
    </Screen>
  );
}
