import { z } from 'zod';
import { limits } from '../limits';
import { id, idParams, instant, language, pageOf, pageQuery, text } from './fields';
import type { Contract, Wire } from './route';

export const threadStatuses = ['open', 'closed'] as const;
const status = z.enum(threadStatuses);

const thread = z.object({
  id,
  userId: id,
  /** Their name, or the phone or email they sign in with while they have given none. */
  userName: z.string(),
  lang: language,
  status,
  orderId: id.nullable(),
  orderReference: z.string().nullable(),
  /** The start of the latest message. */
  preview: z.string(),
  lastFromOperator: z.boolean(),
  lastMessageAt: instant,
});
export type SupportThread = Wire<typeof thread>;

const message = z.object({
  id,
  threadId: id,
  senderId: id,
  fromOperator: z.boolean(),
  body: z.string(),
  at: instant,
});
export type SupportMessage = Wire<typeof message>;

const newMessage = z.object({ body: text(limits.messageLength) });

export const supportContract = {
  'POST /support/threads': {
    access: 'user',
    summary: 'Starts a conversation with support, optionally about an order',
    body: newMessage.extend({ orderId: id.optional() }),
    reply: thread,
  },
  'GET /support/threads': {
    access: 'user',
    summary: "The caller's conversations, most recently active first",
    query: pageQuery,
    reply: pageOf(thread),
  },
  'GET /support/threads/:id': {
    access: 'user',
    summary: 'A conversation, for the person who started it and for operators',
    params: idParams,
    reply: thread,
  },
  'GET /support/threads/:id/messages': {
    access: 'user',
    summary: "A conversation's messages, newest first",
    params: idParams,
    query: pageQuery,
    reply: pageOf(message),
  },
  'POST /support/threads/:id/messages': {
    access: 'user',
    summary: 'Adds a message, which opens a closed conversation again',
    params: idParams,
    body: newMessage,
    reply: message,
  },
  'GET /operator/support/threads': {
    access: 'operator',
    summary: 'The support inbox, most recently active first',
    query: pageQuery.extend({ status: status.default('open'), lang: language.optional() }),
    reply: pageOf(thread),
  },
  'PATCH /operator/support/threads/:id': {
    access: 'operator',
    summary: 'Closes a conversation, or opens it again',
    params: idParams,
    body: z.object({ status }),
    reply: thread,
  },
} satisfies Contract;
