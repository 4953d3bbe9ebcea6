import type * as z from 'zod';

import * as records from './records';
import * as replies from './replies';
import * as requests from './requests';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Without `reply` the answer is 204, or a file or a page. */
export type RouteSpec = {
  open?: true;
  body?: z.ZodType;
  query?: z.ZodType;
  reply?: z.ZodType;
  upload?: true;
  /** Counts towards the text that an account can store in a day. */
  addsText?: true;
};

/** Every route, for both ends. All but the `open` ones need a token. */
export const ROUTES = {
  'GET /health': { open: true, reply: replies.healthSchema },
  'GET /config': { open: true, reply: replies.serverConfigSchema },
  'GET /support': { open: true },
  'POST /support/code': { open: true },
  'POST /support/delete': { open: true },

  'POST /auth/request-code': { open: true, body: requests.requestCodeSchema },
  'POST /auth/verify-code': { open: true, body: requests.verifyCodeSchema, reply: replies.tokenReplySchema },
  'POST /auth/password': { open: true, body: requests.passwordSignInSchema, reply: replies.tokenReplySchema },
  'POST /auth/signout': {},
  'GET /devices': { reply: replies.devicesSchema },
  'DELETE /devices': {},
  'DELETE /devices/:id': {},

  'GET /me': { reply: records.meSchema },
  'PUT /me': { body: requests.updateMeSchema, reply: records.meSchema },
  'DELETE /me': {},
  'GET /saved-statuses': { reply: replies.savedStatusesSchema },
  'POST /saved-statuses': { addsText: true, body: requests.saveStatusSchema, reply: records.savedStatusSchema },
  'DELETE /saved-statuses/:id': {},
  'GET /billing/plans': { reply: replies.plansSchema },
  'POST /billing/test-purchase': { body: requests.purchaseSchema, reply: records.meSchema },

  'GET /pairing/code': { reply: replies.pairingCodeReplySchema },
  'POST /pairing/code': { reply: replies.pairingCodeReplySchema },
  'POST /pairing/join': { body: requests.joinSchema, reply: records.meSchema },
  'POST /unpair': { body: requests.coupleScopeSchema, reply: records.meSchema },

  'GET /changes': { query: requests.changesQuerySchema, reply: replies.changesSchema },
  'GET /timeline': { query: requests.timelineQuerySchema, reply: replies.timelinePageSchema },
  'GET /timeline/calendar': { query: requests.calendarQuerySchema, reply: replies.calendarSchema },
  'PUT /status': { addsText: true, body: requests.setStatusSchema, reply: records.statusSchema },
  'DELETE /status': { query: requests.repeatableWriteSchema },
  'POST /messages': { addsText: true, body: requests.sendMessageSchema, reply: records.messageSchema },
  'POST /memories': { addsText: true, body: requests.addMemorySchema, reply: records.memorySchema },
  'PATCH /memories/:id': { addsText: true, body: requests.editMemorySchema, reply: records.memorySchema },
  'DELETE /memories/:id': { query: requests.repeatableWriteSchema },
  'POST /photos': { upload: true, query: requests.repeatableWriteSchema, reply: replies.photoReplySchema },
  'GET /photos/:id': { query: requests.photoQuerySchema },
  'GET /stats': { reply: replies.statsSchema },
  'GET /stats/advanced': { query: requests.advancedStatsQuerySchema, reply: replies.advancedStatsSchema },

  'GET /export': { query: requests.coupleScopeSchema },
  'POST /export/link': { body: requests.coupleScopeSchema, reply: replies.exportLinkSchema },
  'GET /downloads/:id': { open: true },
  'GET /mail/off/:id': { open: true },
  'POST /mail/off/:id': { open: true },
} as const satisfies Record<`${Method} /${string}`, RouteSpec>;

export type RouteName = keyof typeof ROUTES;
export type OpenRouteName = {
  [Name in RouteName]: (typeof ROUTES)[Name] extends { open: true } ? Name : never;
}[RouteName];

type Spec<Name extends RouteName> = (typeof ROUTES)[Name];
type IdOf<Name extends RouteName> = Name extends `${string}:id` ? { id: string } : unknown;
type InputParts<Name extends RouteName> = keyof Spec<Name> & ('body' | 'query');

/** What a caller gives. */
export type RouteInput<Name extends RouteName> = IdOf<Name> & {
  [Part in InputParts<Name>]: z.input<Spec<Name>[Part]>;
} & (Spec<Name> extends { upload: true } ? { body: FormData } : unknown);

/** The same, as the server has it once it is checked. */
export type ParsedInput<Name extends RouteName> = IdOf<Name> & {
  [Part in InputParts<Name>]: z.output<Spec<Name>[Part]>;
};

export type RouteReply<Name extends RouteName> = Spec<Name> extends { reply: infer Schema } ? z.output<Schema> : void;

export function splitRoute(name: RouteName): { method: Method; path: string } {
  const [method, path] = name.split(' ') as [Method, string];
  return { method, path };
}
