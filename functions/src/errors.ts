import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { ErrorReason } from './contract';

const ERROR_CODES: Record<ErrorReason, FunctionsErrorCode> = {
  'not-signed-in': 'unauthenticated',
  'not-premium': 'permission-denied',
  'invalid-request': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  'model-refused': 'failed-precondition',
  'model-overloaded': 'resource-exhausted',
  'model-timeout': 'deadline-exceeded',
  'model-malformed': 'internal',
  'model-unavailable': 'unavailable',
  'purchase-not-found': 'not-found',
  'purchase-other-account': 'permission-denied',
  'store-unavailable': 'unavailable',
};

/**
 * Firebase returns an HttpsError to the caller and logs every other error, so each failure that
 * could quote a photo, question or reply is raised through this function.
 */
export function createCallableError(reason: ErrorReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}
