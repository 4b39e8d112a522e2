import { scanMeal } from './scanMeal';

const REQUEST = { imageBase64: '/9j/AAAA' };
const EGG = { name: 'Egg', grams: 50, kcal: 72, p: 6.3, c: 0.4, f: 4.8 };

const createModel = (reply: string) => ({ completeChat: jest.fn().mockResolvedValue(reply) });
const encodeItems = (...items: object[]) => JSON.stringify({ items });

test('sends only the prompt and the photo', async () => {
  const model = createModel(encodeItems());
  await scanMeal(REQUEST, model);
  expect(model.completeChat.mock.calls[0][0].messages).toEqual([
    { role: 'system', text: expect.stringContaining('JSON only') },
    { role: 'user', text: 'Estimate this meal.', jpegBase64: REQUEST.imageBase64 },
  ]);
});

test('requests a schema with structural keywords only', async () => {
  const model = createModel(encodeItems());
  await scanMeal(REQUEST, model);
  const number = { type: 'number' };
  expect(model.completeChat.mock.calls[0][0].jsonSchema.schema).toEqual({
    type: 'object',
    required: ['items'],
    additionalProperties: false,
    properties: {
      items: {
        type: 'array',
        items: {
          type: 'object',
          required: ['name', 'grams', 'kcal', 'p', 'c', 'f'],
          additionalProperties: false,
          properties: {
            name: { type: 'string' },
            grams: number,
            kcal: number,
            p: number,
            c: number,
            f: number,
          },
        },
      },
    },
  });
});

test.each([
  ['plain JSON', encodeItems(EGG)],
  ['JSON in a code fence', `\`\`\`json\n${encodeItems(EGG)}\n\`\`\`\n`],
  ['an item with an extra field', encodeItems({ ...EGG, confidence: 0.9 })],
])('reads %s', async (_description, reply) => {
  expect(await scanMeal(REQUEST, createModel(reply))).toEqual({ items: [EGG] });
});

test.each([
  ['prose', 'That looks like an egg.'],
  ['a negative macro', encodeItems({ ...EGG, p: -1 })],
  ['a weight of zero', encodeItems({ ...EGG, grams: 0 })],
  ['an implausible weight', encodeItems({ ...EGG, grams: 50_000 })],
  ['a missing field', encodeItems({ ...EGG, kcal: undefined })],
  ['a blank name', encodeItems({ ...EGG, name: ' ' })],
  ['too many items', encodeItems(...Array(21).fill(EGG))],
])('reports %s as malformed', async (_description, reply) => {
  await expect(scanMeal(REQUEST, createModel(reply))).rejects.toMatchObject({
    details: { reason: 'model-malformed' },
  });
});
