import { type BaseQueryApi, type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { Services } from '@/services/create-services';
import type { HttpRequest } from '@/services/api/http';
import { type Problem, toProblem } from '@/services/api/problem';

export const TAGS = ['Timeline', 'Stats', 'SavedStatuses', 'Devices', 'PairingCode', 'Config'] as const;
export type Tag = (typeof TAGS)[number];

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

const baseQuery: BaseQueryFn<HttpRequest, unknown, Problem> = (request, queryApi) =>
  attempt(() => servicesOf(queryApi).http.request(request));

export const api = createApi({ baseQuery, tagTypes: TAGS, endpoints: () => ({}) });
