import { type AxiosRequestConfig, create, isAxiosError } from 'axios';

import { reportFailedCall } from '../crash-reports';
import { STALE, UNREACHABLE, toProblem } from './problem';

export type HttpRequest = Pick<AxiosRequestConfig, 'method' | 'data' | 'params' | 'timeout'> & { url: string };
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
export async function callServer<Reply>({ serverUrl, token }: Access, request: HttpRequest): Promise<Reply> {
  try {
    const { status, data } = await client.request<Reply>({
      ...request,
      baseURL: serverUrl,
      headers: token ? bearer(token) : {},
    });
    // A Wi-Fi login page answers 200 too.
    if (status !== 204 && typeof data !== 'object') throw UNREACHABLE;
    return data;
  } catch (error) {
    const problem = toProblem(error);
    if (problem.kind === 'unreachable') {
      reportFailedCall(request.method ?? 'GET', request.url, isAxiosError(error) ? error.status : undefined);
    }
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

  async request<Reply>(request: HttpRequest): Promise<Reply> {
    const owner = this.session.owner();
    const reply = await this.requestRegardless<Reply>(request).catch((problem: unknown) => {
      throw this.session.owner() === owner ? problem : STALE;
    });
    if (this.session.owner() !== owner) throw STALE;
    return reply;
  }

  /** For a call that itself ends the account or changes the couple, whose news may come by socket first. */
  async requestRegardless<Reply>(request: HttpRequest): Promise<Reply> {
    const access = this.session.access();
    if (!access) throw UNREACHABLE;
    try {
      return await callServer<Reply>(access, request);
    } catch (error) {
      const problem = toProblem(error);
      if (problem.kind !== 'refused' || problem.code !== 'unauthenticated' || !access.token) throw problem;
      this.session.onTokenRefused(access.token);
      throw STALE;
    }
  }
}
