import type { ErrorReason } from '../../../functions/src/contract';

export type PremiumErrorReason =
  | ErrorReason
  | 'not-configured'
  | 'network'
  | 'timeout'
  | 'invalid-email'
  | 'invalid-credential'
  | 'email-in-use'
  | 'weak-password'
  | 'account-disabled'
  | 'checkout-failed'
  | 'purchase-unconfirmed'
  | 'unknown';

/** A failure of the account, billing or AI services. */
export class PremiumError extends Error {
  readonly reason: PremiumErrorReason;

  constructor(reason: PremiumErrorReason, cause?: unknown) {
    super(`The request failed with reason "${reason}"`, { cause });
    this.reason = reason;
  }
}

const MESSAGES: Record<PremiumErrorReason, string> = {
  'not-signed-in': 'You are signed out. Sign in to continue.',
  'not-premium': 'This needs Ampoule Premium.',
  'invalid-request': 'That could not be sent. Try a shorter question or another photo.',
  'rate-limited': 'That was a lot of tries in a short time. Wait a minute, then try again.',
  'model-refused': 'The AI declined this one. Try other words or another photo.',
  'model-overloaded': 'The AI is busy right now. Try again in a moment.',
  'model-timeout': 'The AI took too long to answer. Please try again.',
  'model-malformed': 'The AI’s answer could not be read. Please try again.',
  'model-unavailable': 'The AI is not available right now. Please try again later.',
  'purchase-not-found': 'The store has no record of this purchase.',
  'purchase-other-account':
    'This subscription belongs to another Ampoule account. Sign out in Settings, then use the e-mail that you subscribed with.',
  'store-unavailable': 'The store could not be reached. Please try again.',
  'not-configured': 'Accounts and Premium are not available in this version of Ampoule.',
  network: 'Ampoule could not be reached. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  'invalid-email': 'That does not look like an e-mail address.',
  'invalid-credential': 'That e-mail and password do not match.',
  'email-in-use': 'There is already an account with that e-mail. Sign in instead.',
  'weak-password': 'Choose a stronger password.',
  'account-disabled': 'This account has been disabled.',
  'checkout-failed': 'The store could not complete the purchase. Please try again.',
  'purchase-unconfirmed':
    'Your purchase went through and is still being confirmed. You will not be charged twice.',
  unknown: 'Something went wrong. Please try again.',
};

export function getErrorReason(error: unknown): PremiumErrorReason {
  return error instanceof PremiumError ? error.reason : 'unknown';
}

/** Says, in the user's words, why a request failed. */
export function describePremiumError(error: unknown): string {
  return MESSAGES[getErrorReason(error)];
}
