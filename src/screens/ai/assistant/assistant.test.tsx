import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createSubscriberServices } from '../../../../test/support/premium/createSubscriberServices';
import { renderApp } from '../../../../test/support/renderApp';
import {
  fillField,
  openModule,
  pressControl,
  setSwitch,
} from '../../../../test/support/userActions';
import {
  listMessages,
  listThreads,
  saveQuestion,
  saveReply,
} from '../../../database/chatRepository';
import { PremiumError } from '../../../domain/premium/premiumError';

function seedThread(database, threadId = 'thread') {
  const questionId = `${threadId}-question`;
  saveQuestion(database, { id: questionId, threadId, text: `About ${threadId}`, at: 1 });
  saveReply(database, questionId, { id: `${threadId}-reply`, threadId, text: 'Earlier', at: 2 });
}

async function openAssistant({ status = 'active', aiConsentAt = 1, seed = undefined } = {}) {
  const services = await createSubscriberServices(status);
  const askAssistant = jest.spyOn(services.callables, 'askAssistant');
  askAssistant.mockResolvedValue({ text: 'An answer' });
  const { database } = await renderApp({ services, seed, settings: { aiConsentAt } });
  await openModule('Assistant');
  return { askAssistant, database, openUrl: services.openUrl };
}

async function askQuestion(text) {
  await fillField('Your question', text);
  await pressControl('Send');
}

test('a starter question is answered after consent', async () => {
  await openAssistant({ aiConsentAt: null });
  await pressControl('What is a peptide?');
  await pressControl('Allow and continue');
  expect(await screen.findByText('An answer')).toBeOnTheScreen();
});

test('declining consent keeps the draft and saves no thread', async () => {
  const { database } = await openAssistant({ aiConsentAt: null });
  await askQuestion('What is insulin?');
  await pressControl('Not now');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('What is insulin?');
  expect(listThreads(database, 10)).toEqual([]);
});

test('consent that is withdrawn in Settings is requested again', async () => {
  await openAssistant();
  await pressControl('Back');
  await openModule('Settings');
  await setSwitch('Allow the AI service', false);
  await pressControl('Back');
  await openModule('Assistant');
  await askQuestion('What is insulin?');
  expect(screen.getByText('What gets sent')).toBeOnTheScreen();
});

test('a request holds the roles and texts of the current thread only', async () => {
  const { askAssistant } = await openAssistant({
    seed: (database) => ['thread', 'other'].forEach((id) => seedThread(database, id)),
  });
  await pressControl(/^About thread/);
  await askQuestion('And then?');
  expect(askAssistant).toHaveBeenCalledWith({
    messages: [
      { role: 'user', text: 'About thread' },
      { role: 'assistant', text: 'Earlier' },
      { role: 'user', text: 'And then?' },
    ],
  });
});

test('Retry answers the question without repeating it', async () => {
  const { askAssistant, database } = await openAssistant({ seed: seedThread });
  askAssistant.mockRejectedValueOnce(new PremiumError('timeout'));
  await pressControl(/^About thread/);
  await askQuestion('And then?');
  await pressControl('Retry');
  const texts = listMessages(database, 2, 'thread').map(({ text }) => text);
  expect(texts).toEqual(['And then?', 'An answer']);
});

test('a reply that arrives after the user has left is saved', async () => {
  const { askAssistant, database } = await openAssistant({ seed: seedThread });
  let resolveReply;
  askAssistant.mockReturnValueOnce(new Promise((resolve) => (resolveReply = resolve)));
  await pressControl(/^About thread/);
  await askQuestion('And then?');
  await pressControl('Back');
  await act(async () => resolveReply({ text: 'Late' }));
  expect(listMessages(database, 1, 'thread')).toMatchObject([{ text: 'Late' }]);
});

test('a question over the limit cannot be sent', async () => {
  await openAssistant();
  await fillField('Your question', 'a'.repeat(2001));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Shorten your question to 2,000 characters.')).toBeOnTheScreen();
});

test('a reply loads no image and opens no link', async () => {
  const { askAssistant } = await openAssistant();
  askAssistant.mockResolvedValue({
    text: '[Source](https://example.com/a) [![A](https://example.com/a.png)](https://example.com/b) ![B](https://example.com/b.png)',
  });
  await askQuestion('What is insulin?');
  fireEvent.press(await screen.findByText('Source'));
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(screen.root.findAll(({ props }) => props.source?.uri !== undefined)).toEqual([]);
});

test('Report drafts an e-mail to the operator that quotes the reply', async () => {
  const { openUrl } = await openAssistant({ seed: seedThread });
  await pressControl(/^About thread/);
  await pressControl('Report this answer');
  await pressControl('Draft e-mail');
  expect(openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:support@example\.com\?.*Earlier$/),
  );
});

test('without Premium, a thread can be read but not continued', async () => {
  await openAssistant({ status: 'expired', seed: seedThread });
  await pressControl(/^About thread/);
  expect(await screen.findByText('Earlier')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your question')).toBeNull();
});

test('without Premium, a thread can be deleted', async () => {
  const { database } = await openAssistant({ status: 'expired', seed: seedThread });
  await pressControl(/^About thread/);
  await pressControl('Delete conversation');
  await pressControl('Delete');
  expect(listThreads(database, 10)).toEqual([]);
});
