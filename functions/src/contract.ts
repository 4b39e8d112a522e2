/** The contract between the app and the callables. The app bundles it, so it imports only zod. */
import { z } from 'zod';

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.ampoule.journal';

export const PRODUCT_IDS = {
  yearly: 'app.ampoule.journal.premium.yearly',
  monthly: 'app.ampoule.journal.premium.monthly',
} as const;

/** Lengths count UTF-16 code units, as `String.length` does. */
export const LIMITS = {
  /** About 1.5 MB of JPEG data. */
  imageBase64Length: 2_000_000,
  mealItemCount: 20,
  mealItemNameLength: 80,
  messageCount: 20,
  questionLength: 2_000,
  replyLength: 8_000,
  /** The claim holds the reference, and Firebase caps a user's claims at 1,000 characters. */
  purchaseReferenceLength: 768,
} as const;

/** An entitlement lapses this long after its last sync, so that a refund takes effect. */
export const ENTITLEMENT_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Times are epoch milliseconds. During a trial, `periodEnd` equals `trialEndsAt`. */
export const entitlementSchema = z.object({
  status: z.enum(['none', 'trial', 'active', 'expired']),
  trialEndsAt: z.number().nullable(),
  periodEnd: z.number().nullable(),
  checkedAt: z.number(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function isEntitled({ status, periodEnd, checkedAt }: Entitlement, now: number): boolean {
  return (
    (status === 'trial' || status === 'active') &&
    periodEnd !== null &&
    now < periodEnd &&
    now < checkedAt + ENTITLEMENT_MAX_AGE_MS
  );
}

/** `reference` is Apple's original transaction id or Google Play's purchase token. */
const purchaseSchema = z.strictObject({
  store: z.enum(['app-store', 'play-store']),
  reference: z
    .string()
    .max(LIMITS.purchaseReferenceLength)
    .regex(/^[\w-][\w.:=+/-]*$/),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** The name of the Firebase Auth custom claim. Only `syncEntitlement` writes it. */
export const ENTITLEMENT_CLAIM = 'entitlement';

/** The claim keeps its purchase, so that a device without that store can sync it too. */
export const entitlementClaimSchema = entitlementSchema.extend({
  purchase: purchaseSchema.nullable(),
});
export type EntitlementClaim = z.infer<typeof entitlementClaimSchema>;

/** A null `purchase` verifies the purchase that the account last synced, if it has one. */
export const syncEntitlementRequestSchema = z.strictObject({ purchase: purchaseSchema.nullable() });
export type SyncEntitlementRequest = z.infer<typeof syncEntitlementRequestSchema>;

export const syncEntitlementResponseSchema = z.object({
  entitlement: entitlementSchema,
  /** Passed to the store at checkout; it binds the purchase to this account. */
  accountToken: z.uuid(),
});
export type SyncEntitlementResponse = z.infer<typeof syncEntitlementResponseSchema>;

export const scanMealRequestSchema = z.strictObject({
  /** A JPEG without a `data:` prefix. "/9j/" is the JPEG signature in base64. */
  imageBase64: z
    .string()
    .max(LIMITS.imageBase64Length, { abort: true })
    .regex(/^\/9j\/[A-Za-z0-9+/]*={0,2}$/),
});
export type ScanMealRequest = z.infer<typeof scanMealRequestSchema>;

export const MEAL_ITEM_LIMITS = { grams: 5_000, kcal: 10_000, macroGrams: 2_000 } as const;

const macroGramsSchema = z.number().min(0).max(MEAL_ITEM_LIMITS.macroGrams);

/** `p`, `c` and `f` are grams of protein, carbohydrate and fat. No items means no food found. */
export const scanMealResponseSchema = z.object({
  items: z
    .array(
      z.object({
        name: z.string().trim().min(1).max(LIMITS.mealItemNameLength),
        grams: z.number().positive().max(MEAL_ITEM_LIMITS.grams),
        kcal: z.number().min(0).max(MEAL_ITEM_LIMITS.kcal),
        p: macroGramsSchema,
        c: macroGramsSchema,
        f: macroGramsSchema,
      }),
    )
    .max(LIMITS.mealItemCount),
});
export type ScanMealResponse = z.infer<typeof scanMealResponseSchema>;

const questionSchema = z.string().trim().min(1).max(LIMITS.questionLength);
const replySchema = z.string().trim().min(1).max(LIMITS.replyLength);

/** The latest messages of one thread, oldest first. The last one is the question. */
export const askAssistantRequestSchema = z.strictObject({
  messages: z
    .array(
      z.discriminatedUnion('role', [
        z.strictObject({ role: z.literal('user'), text: questionSchema }),
        z.strictObject({ role: z.literal('assistant'), text: replySchema }),
      ]),
    )
    .max(LIMITS.messageCount)
    .refine((messages) => messages.at(-1)?.role === 'user', 'The last role must be "user".'),
});
export type AskAssistantRequest = z.infer<typeof askAssistantRequestSchema>;

export const askAssistantResponseSchema = z.object({ text: replySchema });
export type AskAssistantResponse = z.infer<typeof askAssistantResponseSchema>;

/**
 * The `details` of every error that a callable raises. Match on `reason`, because the platform and
 * the network produce the same error codes without one.
 */
export const errorDetailsSchema = z.object({
  reason: z.enum([
    'not-signed-in',
    'not-premium',
    'invalid-request',
    'rate-limited',
    'model-refused',
    'model-overloaded',
    'model-timeout',
    'model-malformed',
    'model-unavailable',
    'purchase-not-found',
    'purchase-other-account',
    'store-unavailable',
  ]),
});
export type ErrorReason = z.infer<typeof errorDetailsSchema>['reason'];
