import { useStore } from 'zustand';
import { hasPremium } from '../domain/premium/entitlementCache';
import type { PremiumState, PremiumStore } from '../stores/premiumStore';
import { createRequiredContext } from './createRequiredContext';

export const [PremiumStoreContext, usePremiumStore] =
  createRequiredContext<PremiumStore>('PremiumStoreContext');

export function usePremiumState<Value>(select: (state: PremiumState) => Value): Value {
  return useStore(usePremiumStore(), select);
}

export function useHasPremium(): boolean {
  return usePremiumState((state) => hasPremium(state.cache));
}
