import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Me } from '@/contract/records';
import type { Device, PairingCodeReply, ServerConfig } from '@/contract/replies';
import type { PasswordSignIn, UpdateMe, VerifyCode } from '@/contract/requests';
import type { HttpRequest } from '@/services/api/http';
import { toProblem } from '@/services/api/problem';
import { probeServer } from '@/services/api/server-address';

import { applyMe, wipeAccount } from './account';
import { api, attempt, servicesOf } from '../api';
import { type SessionRoot, selectOwner, serverChosen } from './session';
import { signIn } from './sign-in';

const NEW_CODE: HttpRequest = { url: '/pairing/code', method: 'POST' };

/** The call succeeds even if the socket brought its outcome first, but then its reply is old news. */
async function changeMe(request: HttpRequest, queryApi: BaseQueryApi): Promise<void> {
  const owner = (): string | null => selectOwner(queryApi.getState() as SessionRoot);
  const before = owner();
  const me = await servicesOf(queryApi).http.requestRegardless<Me>(request);
  if (owner() === before) queryApi.dispatch(applyMe(me));
}

async function currentOrNewCode(queryApi: BaseQueryApi): Promise<PairingCodeReply> {
  const { http } = servicesOf(queryApi);
  try {
    return await http.request({ url: NEW_CODE.url });
  } catch (error) {
    const problem = toProblem(error);
    if (problem.kind === 'refused' && problem.code === 'code_not_found') return http.request(NEW_CODE);
    throw problem;
  }
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    serverConfig: build.query<ServerConfig, void>({ query: () => ({ url: '/config' }), providesTags: ['Config'] }),
    chooseServer: build.mutation<void, string>({
      queryFn: (address, queryApi) =>
        attempt(async () => {
          const serverUrl = await probeServer(address);
          // Whatever is left here came from another server, or belongs to it.
          if (selectOwner(queryApi.getState() as SessionRoot)) await queryApi.dispatch(wipeAccount());
          await servicesOf(queryApi).storage.writeSetting('serverUrl', serverUrl);
          queryApi.dispatch(serverChosen(serverUrl));
        }),
      invalidatesTags: ['Config'],
    }),
    requestCode: build.mutation<void, { email: string }>({
      query: (data) => ({ url: '/auth/request-code', method: 'POST', data }),
    }),
    verifyCode: build.mutation<void, Omit<VerifyCode, 'device'>>({
      queryFn: (credentials, { dispatch }) =>
        attempt(async () => void (await dispatch(signIn('/auth/verify-code', credentials)))),
    }),
    passwordSignIn: build.mutation<void, Omit<PasswordSignIn, 'device'>>({
      queryFn: (credentials, { dispatch }) =>
        attempt(async () => void (await dispatch(signIn('/auth/password', credentials)))),
    }),
    updateMe: build.mutation<void, UpdateMe>({
      queryFn: (data, queryApi) => attempt(() => changeMe({ url: '/me', method: 'PUT', data }, queryApi)),
    }),
    pairingCode: build.query<PairingCodeReply, void>({
      queryFn: (_, queryApi) => attempt(() => currentOrNewCode(queryApi)),
      providesTags: ['PairingCode'],
    }),
    regenerateCode: build.mutation<PairingCodeReply, void>({ query: () => NEW_CODE, invalidatesTags: ['PairingCode'] }),
    join: build.mutation<void, { code: string }>({
      queryFn: (data, queryApi) => attempt(() => changeMe({ url: '/pairing/join', method: 'POST', data }, queryApi)),
    }),
    unpair: build.mutation<void, void>({
      queryFn: (_, queryApi) => attempt(() => changeMe({ url: '/unpair', method: 'POST' }, queryApi)),
    }),
    devices: build.query<Device[], void>({
      query: () => ({ url: '/devices' }),
      transformResponse: ({ items }: { items: Device[] }) => items,
      providesTags: ['Devices'],
    }),
    signOutDevice: build.mutation<void, string>({
      query: (id) => ({ url: `/devices/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Devices'],
    }),
    signOutOthers: build.mutation<void, void>({
      query: () => ({ url: '/devices', method: 'DELETE' }),
      invalidatesTags: ['Devices'],
    }),
  }),
});

export const {
  useChooseServerMutation,
  useDevicesQuery,
  useJoinMutation,
  usePairingCodeQuery,
  usePasswordSignInMutation,
  useRegenerateCodeMutation,
  useRequestCodeMutation,
  useServerConfigQuery,
  useSignOutDeviceMutation,
  useSignOutOthersMutation,
  useUnpairMutation,
  useUpdateMeMutation,
  useVerifyCodeMutation,
} = accountApi;
