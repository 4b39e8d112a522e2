import { isEntitled, type Entitlement, type Purchase } from '../../../functions/src/contract';
import type { Credentials } from '../../../src/domain/premium/credentials';
import { PremiumError } from '../../../src/domain/premium/premiumError';
import { MS_PER_DAY } from '../../../src/domain/time/localDate';
import type { Clock } from '../../../src/services/coreServices';
import type { Backend, Network } from '../../../src/services/premium/premiumServices';
import { TEST_LOGIN } from '../../emulators/settings';
import { SAMPLE_ANSWER, SAMPLE_ITEMS } from '../../functions/sampleReplies';
import { findTriggeredFailure, MIN_FOOD_IMAGE_BYTES } from '../../functions/sampleTriggers';
import { simulateCall } from '../conditions';

const PERIOD_DAY_COUNTS = { trial: 3, active: 365, expired: -1 };

interface MemoryAccount extends Credentials {
  purchase: Purchase | null;
}

interface MemoryBackend extends Backend {
  /** Signs in as `TEST_LOGIN` without a request. */
  startTestSession(): void;
}

/** The entitlement that the dev server reports for a sample purchase of `scenario` at time `now`. */
export function createSampleEntitlement(scenario: string, now: number): Entitlement {
  if (scenario !== 'trial' && scenario !== 'active' && scenario !== 'expired') {
    return { status: 'none', trialEndsAt: null, periodEnd: null, checkedAt: now };
  }
  const periodEnd = now + PERIOD_DAY_COUNTS[scenario] * MS_PER_DAY;
  const trialEndsAt = scenario === 'trial' ? periodEnd : null;
  return { status: scenario, trialEndsAt, periodEnd, checkedAt: now };
}

/**
 * Stands in for Auth and the callables where the emulators do not run: in Jest and for screenshots.
 * An account's token is its e-mail.
 */
export function createMemoryBackend(clock: Clock, network: Network): MemoryBackend {
  const testAccount: MemoryAccount = { ...TEST_LOGIN, purchase: null };
  const accounts = new Map([[testAccount.email, testAccount]]);
  let currentAccount: MemoryAccount | null = null;

  async function simulateRequest(): Promise<void> {
    if (!network.isOnline()) throw new PremiumError('network');
    await simulateCall('request').catch((cause) => {
      throw new PremiumError('network', cause);
    });
  }

  async function requireAccount(): Promise<MemoryAccount> {
    await simulateRequest();
    if (!currentAccount) throw new PremiumError('not-signed-in');
    return currentAccount;
  }

  function getEntitlement({ purchase }: MemoryAccount): Entitlement {
    return createSampleEntitlement(purchase?.reference.split(':')[0] ?? 'none', clock.getTime());
  }

  async function requirePremium(): Promise<void> {
    const entitlement = getEntitlement(await requireAccount());
    if (!isEntitled(entitlement, clock.getTime())) throw new PremiumError('not-premium');
  }

  return {
    startTestSession() {
      currentAccount = testAccount;
    },
    account: {
      hasSession: async () => currentAccount !== null,
      getEmail: async () => currentAccount?.email ?? null,
      async signUp(credentials) {
        await simulateRequest();
        if (accounts.has(credentials.email)) throw new PremiumError('email-in-use');
        currentAccount = { ...credentials, purchase: null };
        accounts.set(credentials.email, currentAccount);
      },
      async signIn({ email, password }) {
        await simulateRequest();
        const account = accounts.get(email);
        if (account?.password !== password) throw new PremiumError('invalid-credential');
        currentAccount = account;
      },
      sendPasswordReset: simulateRequest,
      async signOut() {
        currentAccount = null;
      },
      async deleteAccount(password) {
        const account = await requireAccount();
        if (account.password !== password) throw new PremiumError('invalid-credential');
        accounts.delete(account.email);
        currentAccount = null;
      },
    },
    callables: {
      async syncEntitlement({ purchase }) {
        const account = await requireAccount();
        if (purchase) {
          const [scenario, accountToken] = purchase.reference.split(':');
          if (scenario === 'purchase-not-found' || scenario === 'store-unavailable') {
            throw new PremiumError(scenario);
          }
          if (accountToken !== account.email) throw new PremiumError('purchase-other-account');
          account.purchase = purchase;
        }
        return { entitlement: getEntitlement(account), accountToken: account.email };
      },
      async scanMeal({ imageBase64 }) {
        await requirePremium();
        const hasFood = (imageBase64.length * 3) / 4 >= MIN_FOOD_IMAGE_BYTES;
        return { items: hasFood ? SAMPLE_ITEMS : [] };
      },
      async askAssistant({ messages }) {
        await requirePremium();
        const failure = findTriggeredFailure(messages.at(-1)?.text ?? '');
        if (failure) throw new PremiumError(failure);
        return { text: SAMPLE_ANSWER };
      },
    },
  };
}
