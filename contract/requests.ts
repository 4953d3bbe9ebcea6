import * as z from 'zod';

import { pairingCodeSchema } from './invitation';
import { MAX_LENGTH, MAX_TIMELINE_PAGE } from './limits';
import { PACK_IDS } from './packs';
import { EVENT_TYPES } from './records';
import { PLAN_IDS } from './replies';
import { emailSchema, emojiSchema, newPasswordSchema, passwordSchema, signInCodeSchema, typedText } from './text';
import { zoneNamed } from './zones';

export const clientIdSchema = z.guid('clientId must be a UUID');
export const recordIdSchema = z.string('An id must be text').min(1).max(80);

const daySchema = z.iso
  .date('Enter a date as YYYY-MM-DD')
  .refine((day) => day >= '1900' && day < '3000', 'Enter a date between 1900 and 2999');
const monthSchema = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'Enter a month as YYYY-MM');

function knownTimeZone(name: string, context: z.RefinementCtx): string {
  const known = zoneNamed(name);
  if (!known) context.addIssue('Choose a time zone from the list, such as Europe/Lisbon');
  return known ?? z.NEVER;
}

/** What Settings calls this device, such as "iPhone". */
const deviceSchema = typedText({ label: 'A device name', max: 60 }).optional();

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  password: newPasswordSchema.optional(),
  device: deviceSchema,
});

export const passwordSignInSchema = z.object({ email: emailSchema, password: passwordSchema, device: deviceSchema });

export const profileSchema = z.object({
  displayName: typedText({ label: 'Your name', max: MAX_LENGTH.displayName, required: true }),
  avatarEmoji: emojiSchema.nullable(),
  timeZone: z
    .string('Choose a time zone')
    .max(64, 'Choose a time zone from the list')
    .transform((name, context) => knownTimeZone(name.trim().replace(/ /g, '_'), context)),
});

export const updateMeSchema = profileSchema
  .extend({
    packId: z.enum(PACK_IDS, 'There is no such pack'),
    notificationsOn: z.boolean(),
    mailAlerts: z.boolean(),
    pushToken: z.string().max(512).nullable(),
  })
  .partial();

/** A word that is typed to confirm what can't be undone. */
export function typedWordSchema(word: string): z.ZodString {
  const hint = `Type ${word} to confirm`;
  return z
    .string(hint)
    .max(64, { error: hint, abort: true })
    .refine((text) => text.normalize('NFKC').trim().toUpperCase() === word, hint);
}

export const deleteConfirmationSchema = typedWordSchema('DELETE');

export const joinSchema = z.object({ code: pairingCodeSchema });

export const coupleScopeSchema = z.object({ coupleId: recordIdSchema.optional() });

/** A write to the space: its id makes a repeat harmless, and it is dated `ageMs` ago. */
const coupleWrite = {
  clientId: clientIdSchema,
  coupleId: recordIdSchema,
  ageMs: z.coerce.number<number>().optional(),
  /** The client id of the device's previous write, before which this one is never dated. */
  follows: clientIdSchema.optional(),
};

export const repeatableWriteSchema = z.object(coupleWrite).partial();

export const statusInputSchema = z.object({
  emoji: emojiSchema,
  message: typedText({ label: 'A status', max: MAX_LENGTH.statusMessage }),
});

export const setStatusSchema = statusInputSchema.extend(repeatableWriteSchema.shape);
export const saveStatusSchema = statusInputSchema.extend({ clientId: clientIdSchema });

export const messageInputSchema = z.object({
  text: typedText({ label: 'A message', max: MAX_LENGTH.message, required: true, multiline: true }),
});

export const sendMessageSchema = messageInputSchema.extend(coupleWrite);

export const memoryInputSchema = z.object({
  title: typedText({ label: 'A title', max: MAX_LENGTH.memoryTitle, required: true }),
  note: typedText({ label: 'A note', max: MAX_LENGTH.memoryNote, multiline: true }).nullish(),
  date: daySchema,
  photoId: recordIdSchema.nullish(),
});

export const addMemorySchema = memoryInputSchema.extend(coupleWrite);
export const editMemorySchema = memoryInputSchema.partial().extend(repeatableWriteSchema.shape);

const pageSizeSchema = z.coerce.number<number>().int().min(1).max(MAX_TIMELINE_PAGE).optional();

export const changesQuerySchema = coupleScopeSchema.extend({
  after: z.coerce.number<number>().int().min(0).default(0),
  limit: pageSizeSchema,
});

const timelineScope = coupleScopeSchema.extend({ type: z.enum(EVENT_TYPES).optional() });

export const timelineQuerySchema = timelineScope.extend({
  from: daySchema.optional(),
  to: daySchema.optional(),
  cursor: z
    .string()
    .regex(/^-?\d{1,14}~[\w.-]{1,80}$/, 'Use the nextCursor of the previous page')
    .optional(),
  limit: pageSizeSchema,
});

export const calendarQuerySchema = timelineScope.extend({ month: monthSchema });
export const advancedStatsQuerySchema = z.object({ month: monthSchema.optional() });
export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export const purchaseSchema = z.object({ planId: z.enum(PLAN_IDS, 'There is no such plan') });

export type VerifyCode = z.infer<typeof verifyCodeSchema>;
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type UpdateMe = z.infer<typeof updateMeSchema>;
export type StatusInput = z.infer<typeof statusInputSchema>;
export type RepeatableWrite = z.infer<typeof repeatableWriteSchema>;
export type SetStatus = z.infer<typeof setStatusSchema>;
export type SaveStatus = z.infer<typeof saveStatusSchema>;
export type SendMessage = z.infer<typeof sendMessageSchema>;
export type AddMemory = z.infer<typeof addMemorySchema>;
export type EditMemory = z.infer<typeof editMemorySchema>;
export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type TimelineQuery = z.infer<typeof timelineQuerySchema>;
export type CalendarQuery = z.infer<typeof calendarQuerySchema>;
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];
