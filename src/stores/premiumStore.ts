import { createStore, type StoreApi } from 'zustand';
import type { Entitlement } from '../../functions/src/contract';
import {
  advanceCache,
  createCache,
  getPremiumStatus,
  isCacheStale,
  type EntitlementCache,
} from '../domain/premium/entitlementCache';
import { getErrorReason } from '../domain/premium/premiumError';
import { clearPremiumData } from '../services/premium/clearPremiumData';
import { loadCache, saveCache } from '../services/premium/entitlementStorage';
import type { Services } from '../services/services';

export interface PremiumState {
  /** False until the cache and the session have been read from local storage. */
  isLoaded: boolean;
  isSignedIn: boolean;
  cache: EntitlementCache | null;
  loadState(): Promise<void>;
  setSignedIn(isSignedIn: boolean): void;
  setEntitlement(entitlement: Entitlement): void;
  /** Ages the cache, and syncs if that ends the entitlement. */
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
  let monotonicObservedAt = clock.getMonotonicTime();
  // Lets a sync discard its result after a purchase or a sign-out has superseded it.
  let revision = 0;

  return createStore<PremiumState>((set, get) => {
    function setCache(cache: EntitlementCache): void {
      monotonicObservedAt = clock.getMonotonicTime();
      set({ cache });
      // After a failed write the entitlement still holds in memory, and the next launch syncs.
      saveCache(plainStorage, cache).catch(() => undefined);
    }

    function updateAge(cache: EntitlementCache | null): void {
      const monotonicElapsedMs = clock.getMonotonicTime() - monotonicObservedAt;
      if (cache) setCache(advanceCache(cache, clock.getTime(), monotonicElapsedMs));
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
      setEntitlement(entitlement) {
        revision += 1;
        setCache(createCache(entitlement, clock.getTime()));
      },
      observeTime() {
        const previousStatus = getPremiumStatus(get().cache);
        updateAge(get().cache);
        if (getPremiumStatus(get().cache) !== previousStatus) get().syncInBackground();
      },
      async syncEntitlement() {
        const startRevision = revision;
        try {
          const entitlement = await billing.getEntitlement();
          if (revision === startRevision) get().setEntitlement(entitlement);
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
        revision += 1;
        set({ isSignedIn: false, cache: null });
        await clearPremiumData(services);
      },
    };
  });
}
