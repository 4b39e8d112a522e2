import { MIN_FOOD_IMAGE_BYTES } from '../../dev/functions/sampleTriggers';
import type {
  AskAssistantRequest,
  EntitlementClaim,
  ScanMealRequest,
} from '../../functions/src/contract';

export function createScanRequest(base64Length = 2 * MIN_FOOD_IMAGE_BYTES): ScanMealRequest {
  return { imageBase64: '/9j/'.padEnd(base64Length, 'A') };
}

export function createQuestion(text = 'What is a peptide?'): AskAssistantRequest {
  return { messages: [{ role: 'user', text }] };
}

export function createActiveClaim(): EntitlementClaim {
  const now = Date.now();
  return {
    status: 'active',
    trialEndsAt: null,
    periodEnd: now + 3_600_000,
    checkedAt: now,
    purchase: null,
  };
}
