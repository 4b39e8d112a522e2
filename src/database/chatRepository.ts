import { desc, eq } from 'drizzle-orm';
import { createThreadTitle } from '../domain/ai/chat';
import type { Database } from './database';
import { deleteRecord } from './records';
import { chatMessages, chatThreads, type ChatMessage, type ChatThread } from './schema/chat';

type NewMessage = Omit<ChatMessage, 'role'>;

/** Most recently used first. */
export function listThreads(database: Database, limit: number): ChatThread[] {
  return database
    .select()
    .from(chatThreads)
    .orderBy(desc(chatThreads.updatedAt))
    .limit(limit)
    .all();
}

/** Returns the latest `limit` messages of the thread, oldest first. */
export function listMessages(database: Database, limit: number, threadId: string): ChatMessage[] {
  return database
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.threadId, threadId))
    .orderBy(desc(chatMessages.at))
    .limit(limit)
    .all()
    .reverse();
}

/** `at` orders a thread, so it increases even when the device clock goes back. */
function appendMessage(database: Database, message: ChatMessage): void {
  const { threadId, text } = message;
  const [lastMessage] = listMessages(database, 1, threadId);
  const at = lastMessage ? Math.max(message.at, lastMessage.at + 1) : message.at;
  database
    .insert(chatThreads)
    .values({ id: threadId, title: createThreadTitle(text), updatedAt: at })
    .onConflictDoUpdate({ target: chatThreads.id, set: { updatedAt: at } })
    .run();
  database
    .insert(chatMessages)
    .values({ ...message, at })
    .run();
}

/** The first question of a thread creates the thread and gives it its title. */
export function saveQuestion(database: Database, question: NewMessage): void {
  appendMessage(database, { ...question, role: 'user' });
}

/** Drops a late reply, whose thread has been deleted or has continued past `questionId`. */
export function saveReply(database: Database, questionId: string, reply: NewMessage): void {
  const [lastMessage] = listMessages(database, 1, reply.threadId);
  if (lastMessage?.id === questionId) appendMessage(database, { ...reply, role: 'assistant' });
}

export function deleteThread(database: Database, threadId: string): void {
  deleteRecord(database, chatThreads, threadId);
}
