import type { Auth } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { askAssistant } from './askAssistant';
import { createClaimStore, parseClaim } from './claims';
import {
  askAssistantRequestSchema,
  isEntitled,
  scanMealRequestSchema,
  syncEntitlementRequestSchema,
} from './contract';
import { createCallableError } from './errors';
import type { ChatModel } from './model/chatModel';
import { createRateLimiter } from './rateLimiter';
import { scanMeal } from './scanMeal';
import type { StoreVerifiers } from './stores/storeVerifier';
import { syncEntitlement } from './syncEntitlement';

/** The clients are built per call, because secrets have no value while Firebase loads the code. */
interface Dependencies {
  auth: Auth;
  createModel: () => ChatModel;
  createStores: () => StoreVerifiers;
  modelSecrets?: CallableOptions['secrets'];
  storeSecrets?: CallableOptions['secrets'];
}

interface Policy {
  requiresPremium: boolean;
  callsPerMinute: number;
  secrets: CallableOptions['secrets'];
}

type Callable = CallableFunction<unknown, Promise<object>>;

/** `maxInstances` bounds the bill. `concurrency` bounds the photos that one instance holds. */
const RUNTIME_OPTIONS: CallableOptions = {
  maxInstances: 5,
  concurrency: 20,
  memory: '512MiB',
  timeoutSeconds: 60,
};

function authorizeCaller({ auth }: CallableRequest<unknown>, requiresPremium: boolean): string {
  if (!auth?.uid) throw createCallableError('not-signed-in', 'The request has no valid ID token.');
  const claim = parseClaim(auth.token);
  if (requiresPremium && !(claim && isEntitled(claim, Date.now()))) {
    throw createCallableError('not-premium', 'The ID token has no current entitlement claim.');
  }
  return auth.uid;
}

/** Firebase logs no HttpsError, and the operator needs to see an outage or a rejected key. */
function logUpstreamFailure(error: unknown): never {
  if (error instanceof HttpsError && error.code === 'unavailable') logger.warn(error.message);
  throw error;
}

function createCallable<Input>(
  { requiresPremium, callsPerMinute, secrets = [] }: Policy,
  inputSchema: z.ZodType<Input>,
  handleInput: (input: Input, uid: string) => Promise<object>,
): Callable {
  const rateLimiter = createRateLimiter(callsPerMinute);
  return onCall({ ...RUNTIME_OPTIONS, secrets }, async (request: CallableRequest<unknown>) => {
    const uid = authorizeCaller(request, requiresPremium);
    if (!rateLimiter.tryAcquire(uid, Date.now())) {
      throw createCallableError('rate-limited', `The limit is ${callsPerMinute} calls a minute.`);
    }
    const input = inputSchema.safeParse(request.data);
    if (!input.success) throw createCallableError('invalid-request', z.prettifyError(input.error));
    return handleInput(input.data, uid).catch(logUpstreamFailure);
  });
}

export function createCallables(
  dependencies: Dependencies,
): Record<'scanMeal' | 'askAssistant' | 'syncEntitlement', Callable> {
  const { auth, createModel, createStores, modelSecrets, storeSecrets } = dependencies;
  const claims = createClaimStore(auth);
  const modelPolicy = { requiresPremium: true, callsPerMinute: 10, secrets: modelSecrets };
  const syncPolicy = { requiresPremium: false, callsPerMinute: 30, secrets: storeSecrets };

  return {
    scanMeal: createCallable(modelPolicy, scanMealRequestSchema, (input) =>
      scanMeal(input, createModel()),
    ),
    askAssistant: createCallable(modelPolicy, askAssistantRequestSchema, (input) =>
      askAssistant(input, createModel()),
    ),
    syncEntitlement: createCallable(syncPolicy, syncEntitlementRequestSchema, ({ purchase }, uid) =>
      syncEntitlement(purchase, { uid, now: Date.now(), stores: createStores(), claims }),
    ),
  };
}
