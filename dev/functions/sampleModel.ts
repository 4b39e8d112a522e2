import type { ScanMealResponse } from '../../functions/src/contract';
import { createCallableError } from '../../functions/src/errors';
import type { ChatModel } from '../../functions/src/model/chatModel';
import { createFailureTrigger, MIN_FOOD_IMAGE_BYTES, MODEL_FAILURES } from './sampleTriggers';

const SAMPLE_ITEMS: ScanMealResponse['items'] = [
  { name: 'Grilled chicken (sample)', grams: 150, kcal: 248, p: 46.5, c: 0, f: 5.4 },
  { name: 'Brown rice (sample)', grams: 180, kcal: 221, p: 4.9, c: 46, f: 1.8 },
  { name: 'Broccoli (sample)', grams: 90, kcal: 32, p: 2.1, c: 6.5, f: 0.4 },
];

const SAMPLE_ANSWER = `**This is a sample reply.** The development server has no model, so every question gets this text.

Peptides are short chains of amino acids, and the body uses many of them as signals:

- **Insulin** helps cells take up glucose.
- **GLP-1** is released after meals and affects appetite.

For anything about your own health, talk to a doctor or pharmacist.`;

export const sampleModel: ChatModel = {
  async completeChat({ messages }) {
    const message = messages.at(-1);
    if (message?.jpegBase64) {
      const hasFood = Buffer.byteLength(message.jpegBase64, 'base64') >= MIN_FOOD_IMAGE_BYTES;
      return JSON.stringify({ items: hasFood ? SAMPLE_ITEMS : [] });
    }
    const failure = MODEL_FAILURES.find((reason) =>
      message?.text.includes(createFailureTrigger(reason)),
    );
    if (failure) throw createCallableError(failure, 'The question requested a sample failure.');
    return SAMPLE_ANSWER;
  },
};
