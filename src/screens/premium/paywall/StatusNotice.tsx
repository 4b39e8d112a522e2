import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { getPremiumStatus, type PremiumStatus } from '../../../domain/premium/entitlementCache';
import { usePremiumState } from '../../../hooks/usePremium';

const MESSAGES: Partial<Record<PremiumStatus, string>> = {
  expired: 'Your subscription has ended. Everything that you logged is still here.',
  unconfirmed:
    'Your subscription needs confirming. Go online, and tap Restore purchase if this stays.',
};

/** Tells a former subscriber why the paywall is back. */
export function StatusNotice(): ReactElement | null {
  const message = usePremiumState((state) => MESSAGES[getPremiumStatus(state.cache)]);
  return message ? <Notice tone="premium" message={message} /> : null;
}
