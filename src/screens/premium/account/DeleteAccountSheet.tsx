import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { showToast } from '../../../components/overlays/showToast';
import { accountDeletionSchema } from '../../../domain/premium/credentials';
import { usePremiumState } from '../../../hooks/usePremium';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import { useUrlOpener } from '../useUrlOpener';
import { PasswordField } from './PasswordField';
import { useAccountSubmission } from './useAccountSubmission';

function DeleteAccountForm(): ReactElement {
  const { account, billing } = useServices();
  const signOut = usePremiumState((state) => state.signOut);
  const openUrl = useUrlOpener();
  const form = useRecordForm(accountDeletionSchema, { password: '' });
  const { isSubmitting, errorMessage, submit } = useAccountSubmission(form, async (values) => {
    await account.deleteAccount(values.password);
    await signOut();
    showToast({ message: 'Account deleted' });
  });
  return (
    <>
      <AppText color="secondary">This cannot be undone. Your journal stays on this phone.</AppText>
      <Notice
        tone="warning"
        message="Deleting your account does not cancel a subscription: do that in the store. To get it back, create an account with the same e-mail and tap Restore purchase."
        action={{ label: 'Manage subscription', onPress: () => openUrl(billing.managementUrl) }}
      />
      <PasswordField control={form.control} name="password" label="Password" onSubmit={submit} />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label="Delete my account" tone="danger" isBusy={isSubmitting} onPress={submit} />
    </>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <DeleteAccountForm />
    </Sheet>
  );
}
