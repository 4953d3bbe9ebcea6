import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Services } from '@/services/create-services';
import type { Http } from '@/services/api/http';
import { type Problem, toProblem } from '@/services/api/problem';

/** All are fetched again whenever the server describes the account. */
export const TAGS = ['SavedStatuses', 'Devices', 'PairingCode', 'Config'] as const;

export function servicesOf(queryApi: Pick<BaseQueryApi, 'extra'>): Services {
  return queryApi.extra as Services;
}

/** Turns work that may throw into what a `queryFn` returns. RTK Query takes no `undefined` as data. */
export async function attempt<Data>(work: () => Promise<Data>): Promise<{ data: Data } | { error: Problem }> {
  try {
    return { data: (await work()) ?? (null as Data) };
  } catch (error) {
    return { error: toProblem(error) };
  }
}

/** A `queryFn` that calls the server. */
export function calling<Data, Argument = void>(
  call: (http: Http, argument: Argument) => Promise<Data>,
): (argument: Argument, queryApi: BaseQueryApi) => ReturnType<typeof attempt<Data>> {
  return (argument, queryApi) => attempt(() => call(servicesOf(queryApi).http, argument));
}

export const api = createApi({ baseQuery: fakeBaseQuery<Problem>(), tagTypes: TAGS, endpoints: () => ({}) });
