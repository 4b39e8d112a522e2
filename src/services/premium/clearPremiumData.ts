import type { Services } from '../services';
import { removeCache } from './entitlementStorage';

/** Signs out and removes the cached entitlement. The account and its subscription remain. */
export async function clearPremiumData({
  account,
  plainStorage,
}: Pick<Services, 'account' | 'plainStorage'>): Promise<void> {
  await account.signOut();
  await removeCache(plainStorage);
}
