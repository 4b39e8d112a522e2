import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { useServices } from '../../../hooks/useServices';
import { SPACING } from '../../../theme/layout';
import type { CheckoutAction } from '../useCheckout';
import { useUrlOpener } from '../useUrlOpener';

interface PaywallLinksProps {
  activeAction: CheckoutAction | null;
  onRestore(): void;
}

export function PaywallLinks({ activeAction, onRestore }: PaywallLinksProps): ReactElement {
  const { termsUrl, privacyUrl } = useServices().legalLinks;
  const openUrl = useUrlOpener();
  return (
    <Row gap="none" justify="center" isWrapping style={{ marginTop: -SPACING.sm }}>
      <Button
        label="Restore purchase"
        variant="plain"
        isCompact
        isBusy={activeAction === 'restore'}
        isDisabled={activeAction === 'purchase'}
        onPress={onRestore}
      />
      {termsUrl ? (
        <Button label="Terms" variant="plain" isCompact onPress={() => openUrl(termsUrl)} />
      ) : null}
      {privacyUrl ? (
        <Button label="Privacy" variant="plain" isCompact onPress={() => openUrl(privacyUrl)} />
      ) : null}
    </Row>
  );
}
