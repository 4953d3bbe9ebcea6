import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

import { identify, type Caller } from '../lib/accounts/sessions';
import { UNKNOWN_NETWORK } from '../lib/limits/attempts';
import { signedOut } from '../lib/refusal';
import type { Resources } from '../lib/resources';

export async function requireCaller(resources: Resources, request: Request): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  const [caller] = token ? await identify(resources, [token]) : [];
  if (!caller) throw signedOut();
  if (request.method !== 'GET') await resources.attempts.count({ writesByUser: caller.userId });
  return caller;
}

/** The caller's address for limits, as a keyed hash. One IPv6 subscriber holds a whole /64. */
export function networkOf({ keys, settings }: Resources, { ip = '', ips }: Request): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : undefined;
  const isTheProxy = settings.trustProxy !== 0 && ips.length === 0 && address && address.range() !== 'unicast';
  return isTheProxy ? UNKNOWN_NETWORK : keys.hash('network', address?.toByteArray().slice(0, 8).join('.') ?? '');
}
