export const MODEL_FAILURES = [
  'model-refused',
  'model-overloaded',
  'model-timeout',
  'model-malformed',
  'model-unavailable',
] as const;

/** The stand-in model finds no food in a photo smaller than this, such as a blank image. */
export const MIN_FOOD_IMAGE_BYTES = 2_000;

/** The stand-in model fails with `reason` when the question contains the returned text. */
export function createFailureTrigger(reason: (typeof MODEL_FAILURES)[number]): string {
  return `[${reason}]`;
}

export function findTriggeredFailure(
  question: string,
): (typeof MODEL_FAILURES)[number] | undefined {
  return MODEL_FAILURES.find((reason) => question.includes(createFailureTrigger(reason)));
}
