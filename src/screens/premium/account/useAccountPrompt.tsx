import { useOverlayPrompt } from '../../../components/overlays/useOverlayPrompt';
import type { AccountAction } from '../../../domain/premium/credentials';
import { usePremiumStore } from '../../../hooks/usePremium';
import { AccountSheet } from './AccountSheet';

/** The returned function asks for an account if needed, and resolves to whether there is one. */
export function useAccountPrompt(): (initialAction: AccountAction) => Promise<boolean> {
  const store = usePremiumStore();
  const prompt = useOverlayPrompt();
  return async (initialAction) => {
    if (!store.getState().isSignedIn) {
      await prompt<void>((resolve) => (
        <AccountSheet initialAction={initialAction} onClose={() => resolve()} />
      ));
    }
    return store.getState().isSignedIn;
  };
}
