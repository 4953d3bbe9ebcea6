import * as z from 'zod';

import { MILESTONE_KINDS, savedStatusSchema, timelineEventSchema } from './records';

export const APP_ID = 'couples-private-connection';
export const PLAN_IDS = ['monthly', 'yearly'] as const;

/** Every refusal's code, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  premium_required: 402,
  forbidden: 403,
  not_found: 404,
  code_not_found: 404,
  own_code: 409,
  code_used: 409,
  already_paired: 409,
  code_expired: 410,
  too_large: 413,
  quota_exceeded: 413,
  rate_limited: 429,
  unavailable: 503,
} as const;

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The input that was wrong, where it was one. */
  field: z.string().optional(),
});

export const healthSchema = z.object({ status: z.string() });

export const serverConfigSchema = z.object({
  app: z.literal(APP_ID),
  version: z.string(),
  codesGoTo: z.enum(['email', 'terminal']),
  publicUrl: z.string().nullable(),
  sentryDsn: z.string().nullable(),
  /** When the backup was taken, on a server that was restored from one. */
  restoredFrom: z.iso.datetime().nullish(),
});

export const tokenReplySchema = z.object({ token: z.string() });
export const pairingCodeReplySchema = z.object({
  code: z.string(),
  expiresAt: z.iso.datetime(),
  /** The caller's previous code, if it ran out unused. */
  expiredCode: z.string().optional(),
});

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  signedInAt: z.iso.datetime(),
  /** To the nearest day. */
  lastUsedAt: z.iso.datetime(),
  current: z.boolean(),
});

export const devicesSchema = z.object({ items: z.array(deviceSchema) });
export const savedStatusesSchema = z.object({ items: z.array(savedStatusSchema) });
export const photoReplySchema = z.object({ id: z.string() });
/** For a browser, whose own downloads can't carry the token. `bytes` is about the size of the zip. */
export const exportLinkSchema = z.object({ path: z.string(), bytes: z.int() });

const changeSchema = z.union([
  z.object({ seq: z.int(), event: timelineEventSchema }),
  z.object({ seq: z.int(), removedId: z.string() }),
]);

/** Oldest first. An entry appears once, under its latest number, so the numbers can have gaps. */
export const changesSchema = z.object({ changes: z.array(changeSchema), more: z.boolean() });

export const timelinePageSchema = z.object({ events: z.array(timelineEventSchema), nextCursor: z.string().nullable() });

/** Only days with activity are listed. One with only a milestone is neither partner's. */
export const calendarSchema = z.object({
  days: z.array(
    z.object({ day: z.iso.date(), you: z.boolean(), partner: z.boolean(), milestone: z.boolean().optional() }),
  ),
});

export const statsSchema = z.object({
  currentStreak: z.int(),
  bestStreak: z.int(),
  totalTaps: z.int(),
  /** The day of pairing is day 1. */
  daysTogether: z.int(),
  nextMilestone: z.object({ kind: z.enum(MILESTONE_KINDS), value: z.int(), dueAt: z.iso.datetime() }),
});

const tapCounts = z.object({ month: z.string(), you: z.int(), partner: z.int() });

export const advancedStatsSchema = statsSchema.extend({
  /** Taps in each month since pairing, oldest first. */
  months: z.array(tapCounts),
  /** Every streak, newest first. `length` counts the days on which both acted. */
  streaks: z.array(z.object({ from: z.iso.date(), to: z.iso.date(), length: z.int() })),
  /** The month asked for, or the current one. */
  lookBack: tapCounts.extend({
    messages: z.int(),
    memories: z.int(),
    daysCounted: z.int(),
    /** A day of the viewer's. */
    busiestDay: z.object({ day: z.iso.date(), taps: z.int() }).nullable(),
    /** 24 counts, by the viewer's clock. */
    tapsByHour: z.array(z.int()),
  }),
});

/** `plans` is empty where premium is not on sale. */
export const plansSchema = z.object({ plans: z.array(z.object({ id: z.enum(PLAN_IDS), months: z.int() })) });

export type RefusalCode = keyof typeof REFUSAL_STATUS;
export type RefusalBody = z.infer<typeof refusalSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type TokenReply = z.infer<typeof tokenReplySchema>;
export type PairingCodeReply = z.infer<typeof pairingCodeReplySchema>;
export type Device = z.infer<typeof deviceSchema>;
export type Change = z.infer<typeof changeSchema>;
export type Changes = z.infer<typeof changesSchema>;
export type TimelinePage = z.infer<typeof timelinePageSchema>;
export type Calendar = z.infer<typeof calendarSchema>;
export type Stats = z.infer<typeof statsSchema>;
export type AdvancedStats = z.infer<typeof advancedStatsSchema>;
export type PlanId = (typeof PLAN_IDS)[number];
export type Plan = z.infer<typeof plansSchema>['plans'][number];
