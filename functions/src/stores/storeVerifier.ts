import type { Entitlement, Purchase } from '../contract';

export interface StoreSubscription {
  productId: string;
  /** The token that the app passed at checkout. Null for a purchase made outside the app. */
  accountToken: string | null;
  status: Entitlement['status'];
  periodEnd: number | null;
  /** Present while the store waits for the purchase to be acknowledged. */
  acknowledge?: () => Promise<void>;
}

export interface StoreVerifier {
  /** Resolves to null if the store has no such purchase for this application. */
  getSubscription(reference: string): Promise<StoreSubscription | null>;
}

export type StoreVerifiers = Record<Purchase['store'], StoreVerifier>;
