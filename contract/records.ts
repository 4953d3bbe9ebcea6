import * as z from 'zod';

import { DEFAULT_PACK_ID, PACK_IDS } from './packs';
import { streakSchema } from './streak';

export { streakSchema, type Streak } from './streak';

export const TAP_KINDS = ['thinking', 'hug', 'miss', 'goodnight'] as const;
export const EVENT_TYPES = ['tap', 'message', 'status', 'memory', 'milestone'] as const;
export const MILESTONE_KINDS = ['week', 'month', 'year', 'streak'] as const;

const instant = z.iso.datetime();
const day = z.iso.date();
const count = z.int().nonnegative();

export const tapSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  senderId: z.string(),
  /** A kind from a newer release is a plain tap. */
  kind: z.enum(TAP_KINDS).catch('thinking'),
  sentAt: instant,
  deliveredAt: instant.nullable(),
  seenAt: instant.nullable(),
});

export const statusSchema = z.object({
  emoji: z.string(),
  message: z.string(),
  updatedAt: instant,
  clientId: z.string().optional(),
});

export const savedStatusSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  emoji: z.string(),
  message: z.string(),
});

export const messageSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  senderId: z.string(),
  text: z.string(),
  sentAt: instant,
});

export const memorySchema = z.object({
  id: z.string(),
  clientId: z.string(),
  authorId: z.string(),
  title: z.string(),
  note: z.string(),
  date: day,
  photoId: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});

export const milestoneSchema = z.object({ kind: z.enum(MILESTONE_KINDS), value: count, reachedAt: instant });

const eventBase = z.object({ id: z.string(), actorId: z.string().nullable(), at: instant });

export const timelineEventSchema = z.discriminatedUnion('type', [
  eventBase.extend({ type: z.literal('tap'), tap: tapSchema }),
  eventBase.extend({ type: z.literal('message'), message: messageSchema }),
  eventBase.extend({ type: z.literal('status'), status: statusSchema }),
  eventBase.extend({ type: z.literal('memory'), memory: memorySchema }),
  eventBase.extend({ type: z.literal('milestone'), milestone: milestoneSchema }),
]);

const partnerSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  avatarEmoji: z.string().nullable(),
  timeZone: z.string(),
  status: statusSchema.nullable(),
});

const userSchema = partnerSchema.extend({
  email: z.string(),
  premiumUntil: instant.nullable(),
  /** By the server's clock. */
  isPremium: z.boolean(),
  /** The pack in force: Default while a premium one is chosen but not paid for. */
  packId: z.enum(PACK_IDS).catch(DEFAULT_PACK_ID),
  notificationsOn: z.boolean(),
  mailAlerts: z.boolean().default(false),
  pushToken: z.string().nullable(),
  hasPassword: z.boolean(),
  /** The latest sign-ins, so that every device can tell of a new one. */
  signIns: z.array(z.object({ id: z.string(), name: z.string().nullable(), at: instant })).default([]),
  createdAt: instant,
});

/** How far through the couple's changes a member is, on any of their devices. The partner never sees these. */
export const marksSchema = z.object({
  /** Stored. */
  received: count,
  /** Played or notified. */
  announced: count,
  read: count,
});

const coupleSchema = z.object({
  id: z.string(),
  pairedAt: instant,
  timeZone: z.string(),
  partner: partnerSchema,
  streak: streakSchema,
  /** The user's own latest tap, for its tick. */
  lastTap: tapSchema.nullable(),
  /** The number of the latest change to the timeline. */
  seq: count.default(0),
  marks: marksSchema.default({ received: 0, announced: 0, read: 0 }),
});

const pastCoupleSchema = z.object({
  id: z.string(),
  partnerName: z.string().nullable(),
  deleteAt: instant,
  /** Null where it was not recorded. */
  endedByYou: z.boolean().nullable().default(null),
});

export const meSchema = z.object({
  user: userSchema,
  couple: coupleSchema.nullable(),
  pastCouples: z.array(pastCoupleSchema),
  /** Countdowns and midnight run on this clock, not the phone's. */
  serverTime: instant,
});

export type TapKind = (typeof TAP_KINDS)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];
export type Tap = z.infer<typeof tapSchema>;
export type Status = z.infer<typeof statusSchema>;
export type SavedStatus = z.infer<typeof savedStatusSchema>;
export type Message = z.infer<typeof messageSchema>;
export type Memory = z.infer<typeof memorySchema>;
export type Milestone = z.infer<typeof milestoneSchema>;
export type TimelineEvent = z.infer<typeof timelineEventSchema>;
export type Marks = z.infer<typeof marksSchema>;
export type Partner = z.infer<typeof partnerSchema>;
export type User = z.infer<typeof userSchema>;
export type Couple = z.infer<typeof coupleSchema>;
export type PastCouple = z.infer<typeof pastCoupleSchema>;
export type Me = z.infer<typeof meSchema>;
