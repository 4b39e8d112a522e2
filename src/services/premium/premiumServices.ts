import type {
  AskAssistantRequest,
  AskAssistantResponse,
  Entitlement,
  ScanMealRequest,
  ScanMealResponse,
  SyncEntitlementRequest,
  SyncEntitlementResponse,
} from '../../../functions/src/contract';
import type { Credentials } from '../../domain/premium/credentials';
import type { Offer, OfferId } from '../../domain/premium/offers';

/** The account that holds the entitlement. Failures reject with a `PremiumError`. */
export interface AccountService {
  /** Reads local storage only. */
  hasSession(): Promise<boolean>;
  /** Null while signed out, and after an offline launch, because the e-mail is not stored. */
  getEmail(): Promise<string | null>;
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

/** The server's callables. Failures reject with a `PremiumError`. */
export interface Callables {
  syncEntitlement(request: SyncEntitlementRequest): Promise<SyncEntitlementResponse>;
  scanMeal(request: ScanMealRequest): Promise<ScanMealResponse>;
  askAssistant(request: AskAssistantRequest): Promise<AskAssistantResponse>;
}

export interface Backend {
  account: AccountService;
  callables: Callables;
}

export type BillingResult =
  { status: 'completed'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' };

/** Subscriptions. Every call but `getOffers` needs a signed-in account. */
export interface Billing {
  /** The store's page for changing or cancelling the subscription. */
  managementUrl: string;
  getOffers(): Promise<Offer[]>;
  purchase(offerId: OfferId): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  getEntitlement(): Promise<Entitlement>;
  /** `listener` runs when a purchase changes outside the app, as when a pending payment clears. */
  subscribe(listener: () => void): () => void;
}

export interface Network {
  isOnline(): boolean;
  subscribe(listener: () => void): () => void;
}

export interface PremiumServices extends Backend {
  billing: Billing;
  network: Network;
  /** A URL is null when the build does not set it. */
  legalLinks: { termsUrl: string | null; privacyUrl: string | null };
  /** Receives reports of the assistant's replies. Null when the build does not set it. */
  supportEmail: string | null;
  openUrl(url: string): Promise<void>;
}
