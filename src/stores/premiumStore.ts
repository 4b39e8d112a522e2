import { createStore, type StoreApi } from 'zustand';
import type { Entitlement } from '../../functions/src/contract';
import {
  advanceCache,
  createCache,
  getPremiumStatus,
  hasPremium,
  isCacheStale,
  type EntitlementCache,
} from '../domain/premium/entitlementCache';
import { getErrorReason } from '../domain/premium/premiumError';
import { clearPremiumData } from '../services/premium/clearPremiumData';
import { loadCache, saveCache } from '../services/premium/entitlementStorage';
import { readClocks } from '../services/readClocks';
import type { Services } from '../services/services';

/** `observeTime` runs once a minute. Later attempts wait for a foreground or a launch. */
const UNCONFIRMED_PURCHASE_RETRY_COUNT = 10;

export interface PremiumState {
  /** False until the cache and the session have been read from local storage. */
  isLoaded: boolean;
  isSignedIn: boolean;
  cache: EntitlementCache | null;
  loadState(): Promise<void>;
  setSignedIn(isSignedIn: boolean): void;
  setEntitlement(entitlement: Entitlement): void;
  /** Makes `observeTime` retry the sync of a paid purchase that the server did not confirm. */
  markPurchaseUnconfirmed(): void;
  /** Ages the cache. Syncs if that ends the entitlement, or if a purchase is unconfirmed. */
  observeTime(): void;
  /** Asks the server. A failure rejects and keeps the last entitlement. */
  syncEntitlement(): Promise<void>;
  /** Like `syncEntitlement`, but it ignores failures and does nothing while signed out. */
  syncInBackground(): void;
  syncIfStale(): void;
  signOut(): Promise<void>;
}

export type PremiumStore = StoreApi<PremiumState>;

type Dependencies = Pick<Services, 'account' | 'billing' | 'clock' | 'plainStorage'>;

export function createPremiumStore(services: Dependencies): PremiumStore {
  const { account, billing, clock, plainStorage } = services;
  // Each sync, purchase and sign-out takes a revision. A result never replaces a later one's.
  let latestRevision = 0;
  let appliedRevision = 0;
  let remainingRetryCount = 0;

  return createStore<PremiumState>((set, get) => {
    function setCache(cache: EntitlementCache): void {
      set({ cache });
      // After a failed write the entitlement still holds in memory, and the next launch syncs.
      saveCache(plainStorage, cache).catch(() => undefined);
    }

    function updateAge(cache: EntitlementCache | null): void {
      if (cache) setCache(advanceCache(cache, readClocks(clock)));
    }

    function applyEntitlement(entitlement: Entitlement, revision: number): void {
      if (revision < appliedRevision) return;
      appliedRevision = revision;
      setCache(createCache(entitlement, readClocks(clock)));
    }

    return {
      isLoaded: false,
      isSignedIn: false,
      cache: null,
      async loadState() {
        const [cache, isSignedIn] = await Promise.all([
          loadCache(plainStorage),
          account.hasSession().catch(() => false),
        ]);
        updateAge(cache);
        set({ isSignedIn, isLoaded: true });
        get().syncInBackground();
      },
      setSignedIn: (isSignedIn) => set({ isSignedIn }),
      setEntitlement: (entitlement) => applyEntitlement(entitlement, ++latestRevision),
      markPurchaseUnconfirmed() {
        remainingRetryCount = UNCONFIRMED_PURCHASE_RETRY_COUNT;
      },
      observeTime() {
        const previousStatus = getPremiumStatus(get().cache);
        updateAge(get().cache);
        const hasLapsed = getPremiumStatus(get().cache) !== previousStatus;
        const shouldRetry = remainingRetryCount > 0 && !hasPremium(get().cache);
        remainingRetryCount = shouldRetry ? remainingRetryCount - 1 : 0;
        if (hasLapsed || shouldRetry) get().syncInBackground();
      },
      async syncEntitlement() {
        const revision = ++latestRevision;
        try {
          applyEntitlement(await billing.getEntitlement(), revision);
        } catch (error) {
          // The cache stays, because Firebase also drops a session during its own outages.
          if (getErrorReason(error) === 'not-signed-in') set({ isSignedIn: false });
          throw error;
        }
      },
      syncInBackground() {
        const { isSignedIn, syncEntitlement } = get();
        if (isSignedIn) syncEntitlement().catch(() => undefined);
      },
      syncIfStale() {
        updateAge(get().cache);
        if (isCacheStale(get().cache)) get().syncInBackground();
      },
      async signOut() {
        appliedRevision = ++latestRevision;
        set({ isSignedIn: false, cache: null });
        await clearPremiumData(services);
      },
    };
  });
}
