import { type AxiosRequestConfig, create, isAxiosError } from 'axios';

import {
  ROUTES,
  splitRoute,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type RouteSpec,
} from '@/contract/routes';

import { reportFailedCall } from '../crash-reports';
import { STALE, UNREACHABLE, isTokenRefused, toProblem } from './problem';

type Transfer = Pick<AxiosRequestConfig, 'timeout' | 'signal' | 'onUploadProgress'>;

/** A route's input, which can be left out where it takes none. */
export type CallInput<Name extends RouteName> =
  object extends RouteInput<Name> ? [input?: Transfer] : [input: RouteInput<Name> & Transfer];
export type Access = { serverUrl: string; token?: string };

export type HttpSession = {
  /** Null while there is no server, or the token can't be read. */
  access(): Access | null;
  /** Names the account and its couple. */
  owner(): string | null;
  onTokenRefused(token: string): void;
};

const client = create({ timeout: 15_000 });

export function bearer(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** One call with the given access, whoever is signed in by the time it returns. Throws a Problem. */
export async function callServer<Name extends RouteName>(
  { serverUrl, token }: Access,
  name: Name,
  ...[input]: CallInput<Name>
): Promise<RouteReply<Name>> {
  const { method, path } = splitRoute(name);
  const { reply }: RouteSpec = ROUTES[name];
  const {
    id = '',
    body,
    query,
    ...transfer
  }: Transfer & { id?: string; body?: unknown; query?: unknown } = input ?? {};
  try {
    const { status, data } = await client.request<unknown>({
      ...transfer,
      method,
      baseURL: serverUrl,
      url: path.replace(':id', encodeURIComponent(id)),
      data: body,
      params: query,
      headers: token ? bearer(token) : {},
    });
    // A Wi-Fi login page answers 200 too.
    if (!reply && status !== 204) throw UNREACHABLE;
    return reply?.parse(data) as RouteReply<Name>;
  } catch (error) {
    const problem = toProblem(error);
    if (problem.kind === 'unreachable') reportFailedCall(name, isAxiosError(error) ? error.status : undefined);
    throw problem;
  }
}

/** Whatever answers at an address that may not be one of our servers. Throws a Problem if nothing does. */
export async function peek(url: string): Promise<unknown> {
  try {
    return (await client.get(url, { validateStatus: (status) => status < 500 })).data;
  } catch {
    throw UNREACHABLE;
  }
}

/** Calls on behalf of the signed-in user. A reply that outlives the account or the couple is dropped. */
export class Http {
  constructor(private readonly session: HttpSession) {}

  async call<Name extends RouteName>(name: Name, ...input: CallInput<Name>): Promise<RouteReply<Name>> {
    const owner = this.session.owner();
    const reply = await this.callRegardless(name, ...input).catch((problem: unknown) => {
      throw this.session.owner() === owner ? problem : STALE;
    });
    if (this.session.owner() !== owner) throw STALE;
    return reply;
  }

  /** For a call that itself ends the account or changes the couple, whose news may come by socket first. */
  async callRegardless<Name extends RouteName>(name: Name, ...input: CallInput<Name>): Promise<RouteReply<Name>> {
    const access = this.session.access();
    if (!access) throw UNREACHABLE;
    try {
      return await callServer(access, name, ...input);
    } catch (error) {
      if (!isTokenRefused(error) || !access.token) throw error;
      this.session.onTokenRefused(access.token);
      throw STALE;
    }
  }
}
