import { createCallableError } from '../../functions/src/errors';
import type { ChatModel } from '../../functions/src/model/chatModel';
import { SAMPLE_ANSWER, SAMPLE_ITEMS } from './sampleReplies';
import { findTriggeredFailure, MIN_FOOD_IMAGE_BYTES } from './sampleTriggers';

export const sampleModel: ChatModel = {
  async completeChat({ messages }) {
    const message = messages.at(-1);
    if (message?.jpegBase64) {
      const hasFood = Buffer.byteLength(message.jpegBase64, 'base64') >= MIN_FOOD_IMAGE_BYTES;
      return JSON.stringify({ items: hasFood ? SAMPLE_ITEMS : [] });
    }
    const failure = findTriggeredFailure(message?.text ?? '');
    if (failure) throw createCallableError(failure, 'The question requested a sample failure.');
    return SAMPLE_ANSWER;
  },
};
