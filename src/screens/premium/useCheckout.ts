import { useRef, useState } from 'react';
import { showToast } from '../../components/overlays/showToast';
import { hasPremium } from '../../domain/premium/entitlementCache';
import type { OfferId } from '../../domain/premium/offers';
import { describePremiumError, getErrorReason } from '../../domain/premium/premiumError';
import { usePremiumStore } from '../../hooks/usePremium';
import { useServices } from '../../hooks/useServices';
import type { BillingResult } from '../../services/premium/premiumServices';
import type { Tone } from '../../theme/theme';
import { useAccountPrompt } from './account/useAccountPrompt';

export type CheckoutAction = 'purchase' | 'restore';

interface CheckoutNotice {
  message: string;
  tone: Tone;
}

interface Checkout {
  activeAction: CheckoutAction | null;
  /** Why the last action did not unlock Premium. */
  notice: CheckoutNotice | null;
  purchase(offerId: OfferId): Promise<void>;
  restore(): Promise<void>;
}

const NOTICES: Record<BillingResult['status'], CheckoutNotice> = {
  cancelled: { tone: 'accent', message: 'Cancelled. You have not been charged.' },
  pending: {
    tone: 'premium',
    message: 'Your payment is waiting for approval. Premium starts as soon as it goes through.',
  },
  completed: { tone: 'warning', message: 'No current subscription was found for this account.' },
};

/** Buys or restores, after asking for an account if there is none. */
export function useCheckout(): Checkout {
  const { billing, device } = useServices();
  const store = usePremiumStore();
  const requireAccount = useAccountPrompt();
  const [activeAction, setActiveAction] = useState<CheckoutAction | null>(null);
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);
  // A ref, because both taps of a double tap can arrive before the next render.
  const isRunning = useRef(false);

  function applyResult(action: CheckoutAction, result: BillingResult): void {
    if (result.status === 'completed') store.getState().setEntitlement(result.entitlement);
    if (result.status === 'completed' && hasPremium(store.getState().cache)) {
      device.playHaptic('medium');
      showToast({ message: action === 'purchase' ? 'Welcome to Premium' : 'Premium restored' });
    } else {
      setNotice(NOTICES[result.status]);
    }
  }

  async function runAction(
    action: CheckoutAction,
    callBilling: () => Promise<BillingResult>,
  ): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setNotice(null);
    try {
      if (!(await requireAccount(action === 'purchase' ? 'signUp' : 'signIn'))) return;
      setActiveAction(action);
      applyResult(action, await callBilling());
    } catch (error) {
      const reason = getErrorReason(error);
      if (reason === 'not-signed-in') store.getState().setSignedIn(false);
      const isUnconfirmed = reason === 'purchase-unconfirmed';
      if (isUnconfirmed) store.getState().markPurchaseUnconfirmed();
      setNotice({
        tone: isUnconfirmed ? 'warning' : 'danger',
        message: describePremiumError(error),
      });
    } finally {
      isRunning.current = false;
      setActiveAction(null);
    }
  }

  return {
    activeAction,
    notice,
    purchase: (offerId) => runAction('purchase', () => billing.purchase(offerId)),
    restore: () => runAction('restore', billing.restore),
  };
}
