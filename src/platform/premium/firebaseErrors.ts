import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { errorDetailsSchema } from '../../../functions/src/contract';
import { PremiumError, type PremiumErrorReason } from '../../domain/premium/premiumError';

const REASONS_BY_CODE: Record<string, PremiumErrorReason> = {
  'auth/invalid-email': 'invalid-email',
  'auth/invalid-credential': 'invalid-credential',
  'auth/wrong-password': 'invalid-credential',
  'auth/user-not-found': 'invalid-credential',
  'auth/email-already-in-use': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/user-disabled': 'account-disabled',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-token-expired': 'not-signed-in',
  'auth/invalid-user-token': 'not-signed-in',
  'auth/invalid-refresh-token': 'not-signed-in',
  'auth/network-request-failed': 'network',
  'functions/deadline-exceeded': 'timeout',
};

function getReason(error: unknown): PremiumErrorReason {
  if (!(error instanceof FirebaseError)) return 'unknown';
  if (!(error instanceof FunctionsError)) return REASONS_BY_CODE[error.code] ?? 'unknown';
  // A proxy or the platform can answer 401 or 403 too, so only the server's own reason counts.
  const serverReason = errorDetailsSchema.safeParse(error.details).data?.reason;
  return serverReason ?? REASONS_BY_CODE[error.code] ?? 'network';
}

/** Runs `request` and converts any failure to a `PremiumError`. */
export async function mapFirebaseErrors<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw error instanceof PremiumError ? error : new PremiumError(getReason(error), error);
  }
}
