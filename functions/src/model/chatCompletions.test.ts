import {
  startLoopbackServer,
  stopLoopbackServers,
  type Reply,
} from '../../../test/server/loopbackServer';
import { createChatCompletionsModel } from './chatCompletions';
import type { ModelRequest } from './chatModel';

const QUESTION: ModelRequest = {
  messages: [{ role: 'user', text: 'private text' }],
  maxTokens: 50,
};

function createCompletion(message: object, finishReason = 'stop'): Reply {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  };
  return { status: 200, body: { id: 'chatcmpl-1', object: 'chat.completion', choices: [choice] } };
}

async function startModel(reply: Reply, timeoutMs = 30_000) {
  const { url, requests } = await startLoopbackServer(reply);
  const model = createChatCompletionsModel({
    baseUrl: `${url}/v1/`,
    modelName: 'test-model',
    apiKey: 'test-key',
    timeoutMs,
  });
  return { model, requests };
}

afterEach(stopLoopbackServers);

test('returns the text of the reply', async () => {
  const { model } = await startModel(createCompletion({ content: 'An answer', refusal: null }));
  expect(await model.completeChat(QUESTION)).toBe('An answer');
});

test('posts to the configured address with the key', async () => {
  const { model, requests } = await startModel(createCompletion({ content: 'An answer' }));
  await model.completeChat(QUESTION);
  expect(requests).toMatchObject([
    { method: 'POST', url: '/v1/chat/completions', headers: { authorization: 'Bearer test-key' } },
  ]);
});

test('sends the messages and no user identifier', async () => {
  const { model, requests } = await startModel(createCompletion({ content: 'An answer' }));
  await model.completeChat(QUESTION);
  expect(JSON.parse(requests[0].body)).toEqual({
    model: 'test-model',
    stream: false,
    max_tokens: 50,
    messages: [{ role: 'user', content: 'private text' }],
  });
});

test('sends a photo as a data URL', async () => {
  const { model, requests } = await startModel(createCompletion({ content: '{}' }));
  await model.completeChat({
    ...QUESTION,
    messages: [{ role: 'user', text: 'Meal', jpegBase64: '/9j/' }],
  });
  expect(JSON.parse(requests[0].body).messages[0].content).toEqual([
    { type: 'text', text: 'Meal' },
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/' } },
  ]);
});

test('requests strict structured output', async () => {
  const { model, requests } = await startModel(createCompletion({ content: '{}' }));
  const jsonSchema = { name: 'meal', schema: { type: 'object' } };
  await model.completeChat({ ...QUESTION, jsonSchema });
  expect(JSON.parse(requests[0].body).response_format).toEqual({
    type: 'json_schema',
    json_schema: { ...jsonSchema, strict: true },
  });
});

test.each<[string, string, Reply]>([
  ['a refusal', 'model-refused', createCompletion({ content: null, refusal: 'private text' })],
  ['a content filter', 'model-refused', createCompletion({ content: null }, 'content_filter')],
  ['a truncated reply', 'model-malformed', createCompletion({ content: 'private text' }, 'length')],
  ['an aborted reply', 'model-malformed', createCompletion({ content: 'private text' }, 'abort')],
  ['null content', 'model-malformed', createCompletion({ content: null })],
  ['no choices', 'model-malformed', { status: 200, body: { choices: [] } }],
  ['HTML', 'model-malformed', { status: 200, body: '<p>private text</p>' }],
  ['status 429', 'model-overloaded', { status: 429 }],
  ['status 503', 'model-overloaded', { status: 503 }],
  ['status 504', 'model-timeout', { status: 504 }],
  [
    'status 400',
    'model-unavailable',
    { status: 400, body: { error: { message: 'private text' } } },
  ],
  ['status 401', 'model-unavailable', { status: 401 }],
  ['status 403', 'model-unavailable', { status: 403 }],
  ['a redirect', 'model-unavailable', { status: 307, headers: { Location: '/elsewhere' } }],
  ['a reset connection', 'model-unavailable', 'connection-reset'],
])(
  'maps %s to %s, with no retry and no content in the error',
  async (_description, reason, reply) => {
    const { model, requests } = await startModel(reply);
    await expect(model.completeChat(QUESTION)).rejects.toMatchObject({
      details: { reason },
      message: expect.not.stringContaining('private text'),
    });
    expect(requests).toHaveLength(1);
  },
);

test('times out on a server that never responds', async () => {
  const { model } = await startModel('no-response', 50);
  await expect(model.completeChat(QUESTION)).rejects.toMatchObject({
    details: { reason: 'model-timeout' },
  });
});
