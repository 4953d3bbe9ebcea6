import * as z from 'zod';

import { MAX_RECEIPT_IDS } from './limits';
import {
  TAP_KINDS,
  marksSchema,
  meSchema,
  memorySchema,
  messageSchema,
  milestoneSchema,
  statusSchema,
  streakSchema,
  tapSchema,
} from './records';
import { clientIdSchema, recordIdSchema } from './requests';

export const SOCKET_PATH = '/ws';

export const CLOSE_CODE = {
  /** The server is stopping or can't reach its database: reconnect. */
  tryAgain: 1012,
  /** Sign in again. */
  unauthenticated: 4401,
  /** No hello in time. */
  timedOut: 4408,
  /** Too many frames, or the user's oldest socket made room for a new one. */
  overLimit: 4429,
} as const;

const pingSchema = z.object({ type: z.literal('ping') });
const pongSchema = z.object({ type: z.literal('pong') });

export const appFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string().max(256), background: z.boolean().optional() }),
  // A background socket sends no pings: the server's keep it alive.
  z.object({ type: z.literal('presence'), background: z.boolean() }),
  z.object({
    type: z.literal('tap'),
    clientId: clientIdSchema,
    coupleId: recordIdSchema,
    kind: z.enum(TAP_KINDS),
    ageMs: z.number().default(0),
    // The device's previous tap, if that was unanswered when this one was made. This one is never dated before it.
    follows: clientIdSchema.optional(),
  }),
  z.object({ type: z.literal('tap.received'), ids: z.array(recordIdSchema).max(MAX_RECEIPT_IDS), seen: z.boolean() }),
  marksSchema.partial().extend({ type: z.literal('marks'), coupleId: recordIdSchema }),
  pingSchema,
  pongSchema,
]);

/** The number of the change that a frame tells of. */
const seq = z.int().positive();
const statusEntry = { seq, id: z.string(), userId: z.string(), status: statusSchema };

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), me: meSchema }),
  z.object({ type: z.literal('tap.accepted'), seq, tap: tapSchema, streak: streakSchema }),
  z.object({
    type: z.literal('tap.refused'),
    clientId: z.string(),
    code: z.enum(['rate_limited', 'unavailable', 'forbidden', 'invalid']),
    retryAfterMs: z.number().optional(),
  }),
  // `more` marks every tap of a backlog but its last, so that the app can announce them as one.
  z.object({ type: z.literal('tap'), seq, tap: tapSchema, streak: streakSchema, more: z.boolean().optional() }),
  z.object({ type: z.literal('tap.delivered'), id: z.string(), clientId: z.string(), deliveredAt: z.iso.datetime() }),
  z.object({ type: z.literal('status'), ...statusEntry }),
  // An entry for the timeline alone: it was made before the status that stands.
  z.object({ type: z.literal('status.late'), ...statusEntry }),
  z.object({ type: z.literal('message'), seq, message: messageSchema, streak: streakSchema }),
  z.object({ type: z.literal('memory'), seq, change: z.enum(['added', 'edited', 'deleted']), memory: memorySchema }),
  z.object({ type: z.literal('milestone'), seq, milestone: milestoneSchema }),
  z.object({ type: z.literal('marks'), marks: marksSchema }),
  z.object({ type: z.literal('pair.joined'), me: meSchema }),
  z.object({ type: z.literal('pair.dissolved'), me: meSchema }),
  z.object({ type: z.literal('partner'), me: meSchema }),
  pingSchema,
  pongSchema,
]);

export type AppFrame = z.infer<typeof appFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
export type AppFrameOf<Type extends AppFrame['type']> = Extract<AppFrame, { type: Type }>;
export type ServerFrameOf<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;
