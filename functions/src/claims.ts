import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';
import { ENTITLEMENT_CLAIM, entitlementClaimSchema, type EntitlementClaim } from './contract';
import { createCallableError } from './errors';

export interface ClaimStore {
  readAccount(uid: string): Promise<{ email: string; claim: EntitlementClaim | null }>;
  writeClaim(uid: string, claim: EntitlementClaim): Promise<void>;
}

export function parseClaim(claims: Record<string, unknown> | undefined): EntitlementClaim | null {
  return entitlementClaimSchema.safeParse(claims?.[ENTITLEMENT_CLAIM]).data ?? null;
}

/** The entitlement is the project's only custom claim, so a write replaces all of them. */
export function createClaimStore(auth: Auth): ClaimStore {
  async function getUser(uid: string): Promise<UserRecord> {
    try {
      return await auth.getUser(uid);
    } catch (error) {
      // An ID token outlives its deleted account by up to an hour.
      if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
        throw createCallableError('not-signed-in', 'The account no longer exists.');
      }
      throw error;
    }
  }

  return {
    async readAccount(uid) {
      const { email, customClaims } = await getUser(uid);
      if (!email) throw createCallableError('not-signed-in', 'The account has no e-mail.');
      return { email, claim: parseClaim(customClaims) };
    },
    writeClaim: (uid, claim) => auth.setCustomUserClaims(uid, { [ENTITLEMENT_CLAIM]: claim }),
  };
}
