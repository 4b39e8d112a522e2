import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { mapFirebaseErrors } from './firebaseErrors';

test.each([
  ['invalid-credential', new FirebaseError('auth/invalid-credential', '')],
  ['network', new FirebaseError('auth/network-request-failed', '')],
  ['not-signed-in', new FirebaseError('auth/user-token-expired', '')],
  ['not-premium', new FunctionsError('permission-denied', '', { reason: 'not-premium' })],
  ['network', new FunctionsError('permission-denied')],
  ['network', new FunctionsError('unauthenticated')],
  ['network', new FunctionsError('internal')],
  ['timeout', new FunctionsError('deadline-exceeded')],
  ['unknown', new TypeError('Unexpected')],
])('case %#: the reason is %s', async (reason, error) => {
  await expect(mapFirebaseErrors(() => Promise.reject(error))).rejects.toMatchObject({ reason });
});
