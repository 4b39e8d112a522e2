import { createTestJournal } from '../../test/support/createTestJournal';
import { deleteThread, listMessages, listThreads, saveQuestion, saveReply } from './chatRepository';

let database;

function createMessage(text, at, threadId = 'thread') {
  return { id: text, threadId, text, at };
}

function listTexts(limit = 10) {
  return listMessages(database, limit, 'thread').map(({ text }) => text);
}

beforeEach(async () => {
  ({ database } = await createTestJournal());
  saveQuestion(database, createMessage('first', 100));
});

test('a thread keeps the title of its first question', () => {
  saveQuestion(database, createMessage('second', 200));
  expect(listThreads(database, 10)).toEqual([{ id: 'thread', title: 'first', updatedAt: 200 }]);
});

test('a new message moves its thread to the top', () => {
  saveQuestion(database, createMessage('other', 200, 'otherThread'));
  saveReply(database, 'first', createMessage('reply', 300));
  expect(listThreads(database, 10).map(({ id }) => id)).toEqual(['thread', 'otherThread']);
});

test('messages keep their order when the clock goes back', () => {
  saveReply(database, 'first', createMessage('reply', 50));
  expect(listTexts()).toEqual(['first', 'reply']);
});

test('the limit keeps the latest messages', () => {
  saveReply(database, 'first', createMessage('reply', 200));
  saveQuestion(database, createMessage('second', 300));
  expect(listTexts(2)).toEqual(['reply', 'second']);
});

test('a second reply to one question is dropped', () => {
  saveReply(database, 'first', createMessage('reply', 200));
  saveReply(database, 'first', createMessage('late reply', 300));
  expect(listTexts()).toEqual(['first', 'reply']);
});

test('deleting a thread deletes its messages', () => {
  deleteThread(database, 'thread');
  expect(listTexts()).toEqual([]);
});

test('a late reply does not recreate a deleted thread', () => {
  deleteThread(database, 'thread');
  saveReply(database, 'first', createMessage('reply', 200));
  expect(listThreads(database, 10)).toEqual([]);
});
