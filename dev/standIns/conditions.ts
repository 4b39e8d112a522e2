import { createStore } from 'zustand';

export const ENTITLEMENT_STATUSES = ['none', 'trial', 'active', 'expired'] as const;

/** What the stand-ins simulate. The dev panel and the preview's URL parameters set it. */
export interface Conditions {
  /** Null leaves the entitlement to sign-in and purchase. */
  entitlement: (typeof ENTITLEMENT_STATUSES)[number] | null;
  isOffline: boolean;
  isPermissionDenied: boolean;
  isFailing: boolean;
  delayMs: number;
}

export const conditionsStore = createStore<Conditions>(() => ({
  entitlement: null,
  isOffline: false,
  isPermissionDenied: false,
  isFailing: false,
  delayMs: 0,
}));

/** A stand-in awaits this first, so that the current delay and failure apply to its call. */
export async function simulateCall(callName: string): Promise<void> {
  const { delayMs, isFailing } = conditionsStore.getState();
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (isFailing) throw new Error(`${callName} failed because conditions.isFailing is set`);
}
