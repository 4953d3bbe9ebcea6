import * as z from 'zod';

import { alerts } from '@/constants/text/alerts';
import { serverConfigSchema } from '@/contract/replies';

import { peek } from './http';
import type { Problem } from './problem';

const LINK_IN_TEXT = /https?:\/\/[^\s<>"'“”‘’]+/i;
const ORIGIN = /^(?:(https?):\/\/)?([\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)*|\[[\da-f:]+\])\.?(:\d{1,5})?(?:[/?#]\S*)?$/u;

/** Takes an address as typed, any link to the server, or a whole invitation, and gives the origin. */
export const serverAddressSchema = z.string(alerts.address.invalid).transform((typed, context) => {
  const text = typed.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  const address = (LINK_IN_TEXT.exec(text)?.[0] ?? text).trim().replace(/[.,;!)]+$/, '');
  const [, scheme = 'https', host, port = ''] = ORIGIN.exec(address.toLowerCase()) ?? [];
  if (!host || Number(port.slice(1)) > 65_535) context.addIssue(alerts.address.invalid);
  else if (scheme === 'http' && !__DEV__) context.addIssue(alerts.address.insecure);
  return `${scheme}://${host}${port}`;
});

function badAddress(message: string): Problem {
  return { kind: 'refused', status: 400, code: 'invalid', field: 'address', message };
}

/** Gives the origin if one of our servers answers there. Throws a Problem. */
export async function probeServer(typed: string): Promise<string> {
  const { data: serverUrl, error } = serverAddressSchema.safeParse(typed);
  if (error) throw badAddress(error.issues[0]?.message ?? alerts.address.invalid);
  const reply = await peek(`${serverUrl}/config`);
  if (!serverConfigSchema.safeParse(reply).success) throw badAddress(alerts.address.wrongServer);
  return serverUrl;
}
