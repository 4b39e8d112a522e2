import { z } from 'zod';
import type { ErrorReason } from '../contract';
import { createCallableError } from '../errors';
import { fetchText } from '../fetchText';
import { parseJson } from '../parseJson';
import type { ChatModel, ModelMessage, ModelRequest } from './chatModel';

interface ChatCompletionsSettings {
  /** The part of the address before "/chat/completions". */
  baseUrl: string;
  modelName: string;
  apiKey: string;
  timeoutMs: number;
}

/** Other statuses, an upstream 401 or 403 included, are the operator's fault and not the user's. */
const FAILURE_REASONS: Partial<Record<number | 'timeout' | 'network-error', ErrorReason>> = {
  timeout: 'model-timeout',
  408: 'model-timeout',
  504: 'model-timeout',
  429: 'model-overloaded',
  503: 'model-overloaded',
};

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

function encodeMessage({ role, text, jpegBase64 }: ModelMessage): object {
  if (!jpegBase64) return { role, content: text };
  const image = { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpegBase64}` } };
  return { role, content: [{ type: 'text', text }, image] };
}

function encodeRequest({ messages, maxTokens, jsonSchema }: ModelRequest, model: string): string {
  return JSON.stringify({
    model,
    stream: false,
    max_tokens: maxTokens,
    messages: messages.map(encodeMessage),
    response_format: jsonSchema && {
      type: 'json_schema',
      json_schema: { ...jsonSchema, strict: true },
    },
  });
}

function readReply(responseText: string): string {
  const choice = parseJson(responseText, completionSchema)?.choices[0];
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter') {
    throw createCallableError('model-refused', 'The model refused the request.');
  }
  // A truncated answer may have lost its caveats, so it is not shown.
  if (choice?.finish_reason !== 'stop' || !choice.message.content) {
    throw createCallableError('model-malformed', 'The model returned no complete reply.');
  }
  return choice.message.content;
}

export function createChatCompletionsModel(settings: ChatCompletionsSettings): ChatModel {
  return {
    async completeChat(request) {
      const response = await fetchText(
        `${settings.baseUrl.replace(/\/$/, '')}/chat/completions`,
        {
          method: 'POST',
          headers: {
            Authorization: `Bearer ${settings.apiKey}`,
            'Content-Type': 'application/json',
          },
          body: encodeRequest(request, settings.modelName),
        },
        settings.timeoutMs,
      );
      if (response.status === 200) return readReply(response.text);
      throw createCallableError(
        FAILURE_REASONS[response.status] ?? 'model-unavailable',
        `The model request failed (status: ${response.status}).`,
      );
    },
  };
}
