import { askAssistant } from './askAssistant';
import { LIMITS, type AskAssistantRequest } from './contract';

const createQuestion = (text: string) => ({ role: 'user', text }) as const;
const createReply = (text: string) => ({ role: 'assistant', text }) as const;

async function getSentMessages(...messages: AskAssistantRequest['messages']) {
  const completeChat = jest.fn().mockResolvedValue('An answer');
  await askAssistant({ messages }, { completeChat });
  return completeChat.mock.calls[0][0].messages;
}

test('sends the educational-only rules and the thread, and nothing else', async () => {
  const thread = [createQuestion('One'), createReply('Two'), createQuestion('Three')];
  expect(await getSentMessages(...thread)).toEqual([
    {
      role: 'system',
      text: expect.stringMatching(
        /emergency services.*no dosing advice.*Never diagnose.*professional/s,
      ),
    },
    ...thread,
  ]);
});

test('drops a reply whose question was truncated', async () => {
  const [, ...turns] = await getSentMessages(createReply('One'), createQuestion('Two'));
  expect(turns).toEqual([createQuestion('Two')]);
});

test('merges an unanswered question with the next one', async () => {
  const [, ...turns] = await getSentMessages(createQuestion('One'), createQuestion('Two'));
  expect(turns).toEqual([createQuestion('One\n\nTwo')]);
});

test.each([
  ['a blank reply', ' \n'],
  ['an oversized reply', 'a'.repeat(LIMITS.replyLength + 1)],
])('reports %s as malformed', async (_description, reply) => {
  const response = askAssistant(
    { messages: [createQuestion('One')] },
    { completeChat: async () => reply },
  );
  await expect(response).rejects.toMatchObject({ details: { reason: 'model-malformed' } });
});
