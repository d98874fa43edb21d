import type { ChatThread, MessagePage, ThreadPage } from '@keelson/core/api/coach';

import type { Runtime } from '../../../dependencies';
import { NotFoundError } from '../../../http/httpError';
import { failTimedOutAnswers, selectMessages, serializeMessage } from './messageQueries';
import {
  deleteThreadById,
  deleteThreadsByUser,
  findThread,
  insertThread,
  selectThreads,
  serializeThread,
  updateThread,
} from './threadQueries';

const THREAD_PAGE_SIZE = 30;
const MESSAGE_PAGE_SIZE = 20;

export type ThreadService = {
  createThread: (userId: string) => Promise<ChatThread>;
  listThreads: (userId: string, offset: number) => Promise<ThreadPage>;
  /** Returns the page that ends at position `before`, or else the latest page. */
  listMessages: (userId: string, threadId: string, before?: number) => Promise<MessagePage>;
  renameThread: (userId: string, threadId: string, title: string) => Promise<ChatThread>;
  deleteThread: (userId: string, threadId: string) => Promise<void>;
  deleteAllThreads: (userId: string) => Promise<void>;
};

export class ThreadNotFoundError extends NotFoundError {
  constructor() {
    super('This chat no longer exists', 'thread_not_found');
  }
}

export function createThreadService({ database, clock }: Runtime): ThreadService {
  return {
    createThread: (userId) =>
      database.runAsUser(userId, async (executor) =>
        serializeThread(await insertThread(executor, userId, clock.now())),
      ),

    listThreads: (userId, offset) =>
      database.runAsUser(userId, async (executor) => {
        const rows = await selectThreads(executor, userId, { offset, limit: THREAD_PAGE_SIZE + 1 });
        return {
          threads: rows.slice(0, THREAD_PAGE_SIZE).map(serializeThread),
          next_offset: rows.length > THREAD_PAGE_SIZE ? offset + THREAD_PAGE_SIZE : null,
        };
      }),

    listMessages: (userId, threadId, before = Infinity) =>
      database.runAsUser(userId, async (executor) => {
        const thread = await findThread(executor, threadId);
        if (!thread) throw new ThreadNotFoundError();
        await failTimedOutAnswers(executor, threadId, clock.now());
        const end = Math.min(before, thread.message_count);
        const start = end - MESSAGE_PAGE_SIZE;
        const rows = await selectMessages(executor, threadId, { start, end });
        return {
          thread: serializeThread(thread),
          messages: rows.map(serializeMessage),
          next_before: start > 0 ? start : null,
        };
      }),

    renameThread: (userId, threadId, title) =>
      database.runAsUser(userId, async (executor) => {
        const thread = await updateThread(executor, threadId, { title, is_title_final: true });
        if (!thread) throw new ThreadNotFoundError();
        return serializeThread(thread);
      }),

    deleteThread: (userId, threadId) =>
      database.runAsUser(userId, async (executor) => {
        if (!(await deleteThreadById(executor, threadId))) throw new ThreadNotFoundError();
      }),

    deleteAllThreads: (userId) =>
      database.runAsUser(userId, (executor) => deleteThreadsByUser(executor, userId)),
  };
}
