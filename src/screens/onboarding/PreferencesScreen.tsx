import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/lists/ListCard';
import { Screen } from '../../components/screen/Screen';
import type { RouteProps } from '../../navigation/routes';
import { LockSwitch } from '../lock/LockSwitch';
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
      <ListCard label="Privacy">
        <LockSwitch />
      </ListCard>
    </Screen>
  );
}
