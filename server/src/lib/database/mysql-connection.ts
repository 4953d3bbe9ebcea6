import { readFileSync } from 'node:fs';
import { checkServerIdentity, type ConnectionOptions } from 'node:tls';

import { createConnection, defaultOptions, type ConnectionConfig, type SqlError } from 'mariadb';

import { isLoopback } from '../hosting/settings';
import { SetupError } from '../refusal';

/** The certificate that Oracle's MySQL makes for itself names no host, and its authority signs no other server's. */
const MADE_BY_MYSQL = /^MySQL_Server_.*_Auto_Generated_Server_Certificate$/;

const ADVICE: [RegExp, string][] = [
  [/public key/i, 'across a network, add ?ssl=true to DATABASE_URL'],
  [/self-signed|unable to verify/i, "add sslcert=FILE to DATABASE_URL, naming a copy of the database's ca.pem"],
];

function verifiedTls({ hostname, searchParams }: URL): ConnectionOptions {
  const authorityFile = searchParams.get('sslcert');
  return {
    ca: authorityFile ? readFileSync(authorityFile) : undefined,
    checkServerIdentity: (_host, certificate) =>
      MADE_BY_MYSQL.test(String(certificate.subject.CN)) ? undefined : checkServerIdentity(hostname, certificate),
  };
}

function optionsOf(url: URL): ConnectionConfig {
  const options = defaultOptions(url.href.replace(/^mysql:/, 'mariadb:')) as ConnectionConfig;
  // On loopback no one stands in between, so the key or certificate that the database shows is its own.
  const isLocal = isLoopback(url.hostname);
  if (isLocal) options.allowPublicKeyRetrieval = true;
  if (url.searchParams.has('sslcert') || (options.ssl && !isLocal)) options.ssl = verifiedTls(url);
  else if (options.ssl) options.ssl = { rejectUnauthorized: false };
  return options;
}

/** The driver's options, tried on one connection, since a pool would only say that it timed out. */
export async function reachMysql(databaseUrl: string): Promise<ConnectionConfig> {
  const url = new URL(databaseUrl);
  try {
    const options = optionsOf(url);
    await (await createConnection({ ...options, connectTimeout: 10_000 })).end();
    return options;
  } catch (error) {
    const { text, message, code } = error as SqlError;
    const reason = (text || message || String(code)).replace(/\s+/g, ' ');
    const advice = ADVICE.find(([pattern]) => pattern.test(reason))?.[1] ?? 'check DATABASE_URL, and that it runs';
    throw new SetupError(`Can't open the database at ${url.host}${url.pathname}: ${advice} (${reason}).`);
  }
}
