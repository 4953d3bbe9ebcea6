import { isIPv6 } from 'node:net';
import path from 'node:path';

import { emailSchema } from '@couples/contract/text';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';

import { SetupError } from '../refusal';
import { ENV_FILE, readEnvFile } from './env-file';

const ANYONE = 'anyone';
const PORT_HINT = 'must be a number from 0 to 65535';
const PASSWORD_HINT = 'has a /, ? or # in its password: write / as %2F, ? as %3F, # as %23 and % as %25';
/** The options with which nodemailer would go on in the clear. */
const TLS_WAIVER = /[?&](requireTLS=(?!true)|(ignoreTLS|opportunisticTLS)=(?!false))/;

/** Such a character ends the host early, and leaves the real host and its @ in what follows. */
function isCutByPassword(text: string): boolean {
  if (!URL.canParse(text)) return /:\/\/.*[/?#].*@/.test(text);
  const { pathname, searchParams, hash } = new URL(text);
  return [pathname, ...searchParams.keys(), hash].some((part) => part.includes('@'));
}

function address(protocol: RegExp, example: string): z.ZodType<string, string> {
  return z
    .string()
    .refine((text) => !isCutByPassword(text), PASSWORD_HINT)
    .pipe(z.url({ protocol, hostname: /./, error: `must be an address such as ${example}` }));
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

function allowedEmails(text: string, context: z.RefinementCtx): typeof ANYONE | Set<string> {
  if (text.toLowerCase() === ANYONE) return ANYONE;
  const withoutNames = text.replace(/(^|[,;])[^,;@]*</g, '$1<');
  const emails = commaSeparated(withoutNames).map((email) => emailSchema.safeParse(email).data ?? '');
  if (emails.length === 0 || emails.includes(''))
    context.addIssue(`must list e-mail addresses, separated by commas, or be the one word ${ANYONE}`);
  return new Set(emails);
}

export const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_HINT).int(PORT_HINT).min(0, PORT_HINT).max(65535, PORT_HINT).default(4000),
  DATA_DIR: z.string().default('data'),
  KEY_FILE: z.string().default('secret.key'),
  SECRET_KEY: z.string().optional(),
  DATABASE_URL: address(/^(mysql|mariadb)$/, 'mysql://user:password@host:3306/couples').optional(),
  REDIS_URL: address(/^rediss?$/, 'redis://host:6379').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  PUBLIC_URL: address(/^https$/, 'https://us.example.com')
    .refine(
      (url) => !URL.canParse(url) || new URL(url).pathname === '/',
      'must have no path: the app is served from the root',
    )
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z.string().transform(trustedProxies).optional(),
  ALLOWED_EMAILS: z.string().transform(allowedEmails).optional(),
  TEST_BILLING: z.stringbool('must be on or off').optional(),
  SENTRY_DSN: address(/^https?$/, 'https://key@sentry.example.com/1').optional(),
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
  /** Who may register. Without a list, anyone may. */
  allowedEmails?: Set<string>;
  /** The host has not said who may register, so the server is meant for this machine alone. */
  localOnly: boolean;
  testBilling: boolean;
  sentryDsn?: string;
};

export function listeningUrl({ host, port, tls }: Settings): string {
  return `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

export function isLoopback(host: string): boolean {
  const name = host.toLowerCase().replace(/^\[|\]$/g, '');
  return name === 'localhost' || (ipaddr.isValid(name) && ipaddr.process(name).range() === 'loopback');
}

function needsStartTls(smtpUrl: string): boolean {
  const { protocol, hostname } = new URL(smtpUrl);
  return protocol === 'smtp:' && !isLoopback(hostname);
}

function withRequiredTls(smtpUrl: string): string {
  if (!needsStartTls(smtpUrl)) return smtpUrl;
  const url = new URL(smtpUrl);
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}

function findConflict(env: Environment): string | undefined {
  if (Boolean(env.TLS_CERT) !== Boolean(env.TLS_KEY)) return 'TLS_CERT and TLS_KEY go together: set both.';
  if (!isLoopback(env.HOST) && !env.TLS_CERT && !env.TRUST_PROXY)
    return `HOST ${env.HOST} is reachable by others: set TLS_CERT and TLS_KEY, or TRUST_PROXY behind an HTTPS proxy.`;
  if (!env.ALLOWED_EMAILS && (env.PUBLIC_URL || env.TRUST_PROXY || !isLoopback(env.HOST)))
    return `Others can reach this server, so set ALLOWED_EMAILS to the addresses that may register, or to ${ANYONE}.`;
  if (env.PUBLIC_URL && env.ALLOWED_EMAILS === ANYONE && !env.SMTP_URL)
    return `ALLOWED_EMAILS=${ANYONE} needs SMTP_URL and MAIL_FROM, to send sign-in codes.`;
  if (env.SMTP_URL && needsStartTls(env.SMTP_URL) && TLS_WAIVER.test(env.SMTP_URL))
    return 'SMTP_URL must use TLS beyond this machine: remove the option that turns it off.';
  if (env.SMTP_URL && !env.MAIL_FROM) return 'SMTP_URL needs MAIL_FROM, the address that codes come from.';
  if (env.REDIS_URL && !env.DATABASE_URL) return 'REDIS_URL needs DATABASE_URL: several servers must share MySQL.';
  if (!env.SECRET_KEY && path.resolve(env.KEY_FILE).startsWith(path.join(path.resolve(env.DATA_DIR), path.sep)))
    return 'KEY_FILE must be outside DATA_DIR, so that a copy of the data never carries its key.';
  return undefined;
}

/** A later source wins, except where its value is empty. */
export function readSettings(...sources: Record<string, string | undefined>[]): Settings {
  const given = sources.flatMap((source) => Object.entries(source)).map(([name, value]) => [name, value?.trim()]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given.filter(([, value]) => value)));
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
    mail: env.SMTP_URL && env.MAIL_FROM ? { url: withRequiredTls(env.SMTP_URL), from: env.MAIL_FROM } : undefined,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    tls: env.TLS_CERT && env.TLS_KEY ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : undefined,
    // Others reach a server without a certificate only through a proxy on this machine.
    trustProxy: env.TRUST_PROXY ?? (env.ALLOWED_EMAILS && !env.TLS_CERT ? ['loopback'] : 0),
    allowedEmails: env.ALLOWED_EMAILS === ANYONE ? undefined : env.ALLOWED_EMAILS,
    localOnly: !env.ALLOWED_EMAILS,
    testBilling: env.TEST_BILLING ?? env.ALLOWED_EMAILS !== ANYONE,
    sentryDsn: env.SENTRY_DSN,
  };
}

/** From the environment and `.env`. Expo and Compose read that file too, so it may hold other names. */
export function loadSettings(): Settings {
  const file = readEnvFile();
  for (const name of Object.keys(file)) {
    if (name in environmentSchema.shape || /^(EXPO_|COMPOSE_|APP_ID$|SERVER_URL$)/.test(name)) continue;
    if (name.toUpperCase() in environmentSchema.shape)
      throw new SetupError(`${name} in ${ENV_FILE} must be written ${name.toUpperCase()}.`);
    console.warn(`${name} in ${ENV_FILE} is not a setting of this server, and has no effect: see --help.`);
  }
  return readSettings(file, process.env);
}
