import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { hasPremium } from '../../domain/premium/entitlementCache';
import { describePremiumError, getErrorReason } from '../../domain/premium/premiumError';
import { usePremiumStore } from '../../hooks/usePremium';
import { withDeadline } from '../../services/premium/withDeadline';
import { useAccountPrompt } from '../premium/account/useAccountPrompt';
import { useConsentPrompt } from './useConsentPrompt';

interface AiRequest {
  isPending: boolean;
  /** Why the last request failed, in the user's words. */
  errorMessage: string | null;
  /** Resolves to null when the request fails, is cancelled, or lacks consent or an account. */
  send<Response>(request: () => Promise<Response>): Promise<Response | null>;
  /** Clears the error, and ignores the outcome of a pending request. */
  reset(): void;
}

/** Runs a callable behind the consent, the sign-in and the deadline, and handles its refusals. */
export function useAiRequest(): AiRequest {
  const navigation = useNavigation();
  const premiumStore = usePremiumStore();
  const requireConsent = useConsentPrompt();
  const requireAccount = useAccountPrompt();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const activeController = useRef<AbortController | null>(null);

  /** The token's claim can lag behind a renewal, so a refusal gets one sync and one more attempt. */
  async function requestWithSync<Response>(
    request: () => Promise<Response>,
    signal: AbortSignal,
  ): Promise<Response> {
    try {
      return await request();
    } catch (error) {
      if (getErrorReason(error) !== 'not-premium') throw error;
      await premiumStore.getState().syncEntitlement();
      if (signal.aborted || !hasPremium(premiumStore.getState().cache)) throw error;
      return request();
    }
  }

  /** Opens the paywall or sign-in. Resolves to whether the request should be sent again. */
  async function handleRefusal(error: unknown): Promise<boolean> {
    const { cache, setSignedIn } = premiumStore.getState();
    const reason = getErrorReason(error);
    if (reason === 'not-signed-in') setSignedIn(false);
    if (!navigation.isFocused()) return false;
    if (reason === 'not-premium' && !hasPremium(cache)) navigation.navigate('Paywall');
    return reason === 'not-signed-in' && requireAccount('signIn');
  }

  function reset(): void {
    activeController.current?.abort();
    activeController.current = null;
    setIsPending(false);
    setErrorMessage(null);
  }

  async function send<Response>(request: () => Promise<Response>): Promise<Response | null> {
    if (!(await requireConsent()) || !(await requireAccount('signIn'))) return null;
    if (activeController.current) return null;
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    setErrorMessage(null);
    setIsPending(true);
    try {
      const response = await withDeadline(requestWithSync(request, signal));
      if (signal.aborted) return null;
      reset();
      return response;
    } catch (error) {
      if (signal.aborted) return null;
      reset();
      setErrorMessage(describePremiumError(error));
      return (await handleRefusal(error)) ? send(request) : null;
    }
  }

  return { isPending, errorMessage, send, reset };
}
