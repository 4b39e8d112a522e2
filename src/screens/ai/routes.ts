export type AiRoutes = {
  MealScanner: { localDate?: string };
  Assistant: undefined;
  /** `isNew` sends the thread's first question on arrival. */
  Conversation: { threadId: string; isNew?: boolean };
};
