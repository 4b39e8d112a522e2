import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { showToast } from '../../../components/overlays/showToast';
import { useConfirm } from '../../../components/overlays/useConfirm';
import { Screen } from '../../../components/screen/Screen';
import { describePremiumError } from '../../../domain/premium/premiumError';
import { usePremiumState } from '../../../hooks/usePremium';
import { useServices } from '../../../hooks/useServices';
import type { RouteProps } from '../../../navigation/routes';
import { SPACING } from '../../../theme/layout';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountScreen({ navigation }: RouteProps<'Account'>): ReactElement {
  const { account } = useServices();
  const confirm = useConfirm();
  const isSignedIn = usePremiumState((state) => state.isSignedIn);
  const signOut = usePremiumState((state) => state.signOut);
  const [email, setEmail] = useState<string | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  useEffect(() => {
    account.getEmail().then(setEmail, () => setEmail(null));
  }, [account]);
  useEffect(() => {
    if (!isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'Premium locks on this phone until you sign in again. Your journal stays as it is.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    try {
      await signOut();
      showToast({ message: 'Signed out' });
    } catch (error) {
      showToast({ message: describePremiumError(error), tone: 'danger' });
    }
  }

  return (
    <Screen title="Account">
      <Card tone="accent" style={{ paddingTop: SPACING.sm, gap: SPACING.xs }}>
        <ListRow icon="person" title="Signed in" subtitle={email ?? undefined} />
        <AppText color="secondary">
          Your account holds your e-mail and your subscription. Your journal is never part of it.
        </AppText>
      </Card>
      <ListCard>
        <ListRow icon="log-out" title="Sign out" onPress={confirmSignOut} />
        <ListRow
          icon="trash"
          tone="danger"
          title="Delete account"
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
