import path from 'node:path';

import { emailSchema } from '@couples/contract/text';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';

import { SetupError } from '../refusal';

const PORT_HINT = 'must be a number from 0 to 65535';

function address(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z.url({ protocol, error: `must be an address such as ${example}` }).optional();
}

function commaSeparated(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

/** In the forms that Express takes: how many proxies stand in front, or their addresses. */
function trustedProxies(text: string, context: z.RefinementCtx): number | string[] {
  if (/^\d+$/.test(text)) return Number(text);
  const switchedOn = z.stringbool().safeParse(text);
  if (switchedOn.success) return Number(switchedOn.data);
  const proxies = commaSeparated(text);
  const known = (proxy: string): boolean =>
    ['loopback', 'linklocal', 'uniquelocal'].includes(proxy) || ipaddr.isValid(proxy) || ipaddr.isValidCIDR(proxy);
  if (!proxies.every(known)) context.addIssue('must be the number of proxies in front, or their addresses');
  return proxies;
}

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_HINT).int(PORT_HINT).min(0, PORT_HINT).max(65535, PORT_HINT).default(4000),
  DATA_DIR: z.string().default('data'),
  KEY_FILE: z.string().default('secret.key'),
  SECRET_KEY: z.string().optional(),
  DATABASE_URL: address(/^(mysql|mariadb)$/, 'mysql://user:password@host:3306/couples'),
  REDIS_URL: address(/^rediss?$/, 'redis://host:6379'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  PUBLIC_URL: address(/^https$/, 'https://us.example.com').refine(
    (url) => !url || !URL.canParse(url) || new URL(url).pathname === '/',
    'must have no path: the app is served from the root',
  ),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z.string().transform(trustedProxies).default(0),
  ALLOWED_EMAILS: z
    .string()
    .transform(commaSeparated)
    .refine((list) => list.every((email) => emailSchema.safeParse(email).success), 'must list e-mail addresses')
    .optional(),
  TEST_BILLING: z.stringbool('must be on or off').optional(),
  SENTRY_DSN: address(/^https?$/, 'https://key@sentry.example.com/1'),
});

type Environment = z.infer<typeof environmentSchema>;

export type Settings = {
  host: string;
  port: number;
  dataDir: string;
  keyFile: string;
  secretKey?: string;
  databaseUrl?: string;
  redisUrl?: string;
  mail?: { url: string; from: string };
  publicUrl?: string;
  tls?: { certFile: string; keyFile: string };
  trustProxy: number | string[];
  allowedEmails?: Set<string>;
  testBilling: boolean;
  sentryDsn?: string;
};

function isLoopback(host: string): boolean {
  return host.toLowerCase() === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}

function findConflict(env: Environment): string | undefined {
  if (Boolean(env.TLS_CERT) !== Boolean(env.TLS_KEY)) return 'TLS_CERT and TLS_KEY go together: set both.';
  if (!isLoopback(env.HOST) && !env.TLS_CERT && !env.TRUST_PROXY)
    return `HOST ${env.HOST} is reachable by others: set TLS_CERT and TLS_KEY, or TRUST_PROXY behind an HTTPS proxy.`;
  if (env.PUBLIC_URL && !env.SMTP_URL) return 'PUBLIC_URL needs SMTP_URL and MAIL_FROM, to send sign-in codes.';
  if (env.SMTP_URL && !env.MAIL_FROM) return 'SMTP_URL needs MAIL_FROM, the address that codes come from.';
  if (env.REDIS_URL && !env.DATABASE_URL) return 'REDIS_URL needs DATABASE_URL: several servers must share MySQL.';
  if (!env.SECRET_KEY && path.resolve(env.KEY_FILE).startsWith(path.join(path.resolve(env.DATA_DIR), path.sep)))
    return 'KEY_FILE must be outside DATA_DIR, so that a copy of the data never carries its key.';
  return undefined;
}

export function readSettings(source: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(source).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new SetupError(`${String(issue?.path[0])} ${issue?.message}.`);
  }
  const env = parsed.data;
  const conflict = findConflict(env);
  if (conflict) throw new SetupError(conflict);

  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: path.resolve(env.DATA_DIR),
    keyFile: path.resolve(env.KEY_FILE),
    secretKey: env.SECRET_KEY,
    databaseUrl: env.DATABASE_URL,
    redisUrl: env.REDIS_URL,
    mail: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    tls: env.TLS_CERT && env.TLS_KEY ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : undefined,
    trustProxy: env.TRUST_PROXY,
    allowedEmails: env.ALLOWED_EMAILS && new Set(env.ALLOWED_EMAILS.map((email) => emailSchema.parse(email))),
    testBilling: env.TEST_BILLING ?? !env.PUBLIC_URL,
    sentryDsn: env.SENTRY_DSN,
  };
}
