import * as z from 'zod';

import { INTENTS } from '../coach/intents';
import { coachCardSchema } from './coach-cards/coachCard';
import { type ErrorReply, timestampSchema, userTextSchema } from './common';

export const DAILY_MESSAGE_LIMIT = 50;
export const DAILY_LIMIT_MESSAGE = 'Daily limit reached, resets at midnight UTC';
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 60;
/** A further retry of the same answer counts as a message. */
export const FREE_RETRY_COUNT = 3;

export const MESSAGE_ROLES = ['user', 'assistant'] as const;
export const MESSAGE_STATUSES = ['sending', 'streaming', 'done', 'failed'] as const;
/** `both`: the language model began the answer and the built-in model completed it. */
export const ANSWER_AUTHORS = ['built_in', 'language_model', 'both'] as const;
export type AnswerAuthor = (typeof ANSWER_AUTHORS)[number];

export const messageInputSchema = z.object({
  content: userTextSchema
    .min(1, 'Type a question')
    .max(MAX_MESSAGE_LENGTH, 'A message can have up to 2,000 characters'),
  use_portfolio: z.boolean().default(true),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const retryInputSchema = z.object({
  /** Defaults to the value that the question was sent with. */
  use_portfolio: z.boolean().optional(),
});
export type RetryInput = z.infer<typeof retryInputSchema>;

export const threadInputSchema = z.object({
  title: userTextSchema
    .min(1, 'Enter a name')
    .max(MAX_TITLE_LENGTH, `A name can have up to ${MAX_TITLE_LENGTH} characters`),
});
export type ThreadInput = z.infer<typeof threadInputSchema>;

export const consentInputSchema = z.object({ is_granted: z.boolean() });

export const sourceSchema = z.object({
  title: z.string(),
  /** A timestamp or a date; null for timeless material. */
  as_of: z.string().nullable(),
  url: z.string().nullable(),
});
export type Source = z.infer<typeof sourceSchema>;

export const chatMessageSchema = z.object({
  id: z.string(),
  /** Counts from 0 within the thread. An answer directly follows its question. */
  position: z.number(),
  role: z.enum(MESSAGE_ROLES),
  /** A finished answer is Markdown that ends with the disclaimer. */
  content: z.string(),
  status: z.enum(MESSAGE_STATUSES),
  is_stopped: z.boolean(),
  author: z.enum(ANSWER_AUTHORS).nullable(),
  intent: z.enum(INTENTS).nullable(),
  symbols: z.array(z.string()),
  cards: z.array(coachCardSchema),
  sources: z.array(sourceSchema),
  follow_ups: z.array(z.string()),
  created_at: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatThreadSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** The start of the latest message, as plain text. */
  preview: z.string(),
  /** The intent of the question that gave the thread its title. */
  intent: z.enum(INTENTS).nullable(),
  created_at: timestampSchema,
  updated_at: timestampSchema,
});
export type ChatThread = z.infer<typeof chatThreadSchema>;

export const threadPageSchema = z.object({
  /** The most recently used first. */
  threads: z.array(chatThreadSchema),
  next_offset: z.number().nullable(),
});
export type ThreadPage = z.infer<typeof threadPageSchema>;

export const messagePageSchema = z.object({
  thread: chatThreadSchema,
  /** Oldest first. */
  messages: z.array(chatMessageSchema),
  /** The `before` parameter that returns the page of older messages. */
  next_before: z.number().nullable(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const coachStatusSchema = z.object({
  remaining_message_count: z.number(),
  resets_at: timestampSchema,
  /** Null when the server has no language model, so that there is nothing to consent to. */
  language_model: z
    .object({ provider_name: z.string(), consent: z.enum(['unasked', 'granted', 'declined']) })
    .nullable(),
});
export type CoachStatus = z.infer<typeof coachStatusSchema>;

export const starterQuestionSchema = z.object({ text: z.string(), intent: z.enum(INTENTS) });
export type StarterQuestion = z.infer<typeof starterQuestionSchema>;

/** The server-sent events of one answer: any number of `delta`, then `done` or `error`. */
export type AnswerEvent =
  | { event: 'delta'; data: { text: string } }
  | { event: 'done'; data: { message: ChatMessage; thread: ChatThread } }
  | { event: 'error'; data: ErrorReply };
