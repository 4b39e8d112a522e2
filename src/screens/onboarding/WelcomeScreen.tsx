import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { ModuleCard } from '../../components/ModuleCard';
import { Backdrop } from '../../components/screen/Backdrop';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Stack } from '../../components/Stack';
import { DISCLAIMER } from '../../domain/disclaimer';
import { useServices } from '../../hooks/useServices';
import { useUpdateSettings } from '../../hooks/useSettings';
import type { RouteProps } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>): ReactElement {
  const { clock } = useServices();
  const updateSettings = useUpdateSettings();
  const [isAccepted, setIsAccepted] = useState(false);

  async function acceptDisclaimer(): Promise<void> {
    if (await updateSettings({ disclaimerAcceptedAt: clock.getTime() })) {
      navigation.navigate('Preferences');
    }
  }

  return (
    <Backdrop>
      <ScrollBody>
        <Stack align="center" gap="xs" style={styles.hero}>
          <AppMark size={76} />
          <AppText variant="title" color="accent" role="heading" style={styles.title}>
            Ampoule
          </AppText>
          <AppText color="secondary" isCentered>
            Your private peptide and wellness journal
          </AppText>
        </Stack>
        <ListCard>
          <ListRow icon="body" title="Doses on a body map" subtitle="Sites, stock and reminders" />
          <ListRow
            icon="bar-chart"
            tone="sleep"
            title="The whole picture"
            subtitle="Food, weight, sleep, symptoms and labs"
          />
          <ListRow
            icon="lock-closed"
            tone="water"
            title="Private by design"
            subtitle="Encrypted on this phone. See how."
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
        <ModuleCard label="Before you start" icon="medkit" tone="warning">
          <AppText color="secondary">{DISCLAIMER}</AppText>
          <SwitchRow title="I understand and accept" value={isAccepted} onChange={setIsAccepted} />
        </ModuleCard>
        <Button
          label="Continue"
          variant="primary"
          isDisabled={!isAccepted}
          onPress={acceptDisclaimer}
        />
        <Button
          label="Restore a backup"
          variant="plain"
          onPress={() => navigation.navigate('Restore')}
        />
      </ScrollBody>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
