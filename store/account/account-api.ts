import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Me } from '@/contract/records';
import type { Device, PairingCodeReply, ServerConfig } from '@/contract/replies';
import type { PasswordSignIn, UpdateMe, VerifyCode } from '@/contract/requests';
import type { Http } from '@/services/api/http';
import { isRefusedAs } from '@/services/api/problem';
import { probeServer } from '@/services/api/server-address';
import { SERVER_URL } from '@/services/storage/device-storage';

import { applyMe, wipeAccount } from './account';
import { api, attempt, calling, servicesOf } from '../api';
import { type SessionRoot, selectOwner, serverChosen } from './session';
import { signIn } from './sign-in';

/** The call succeeds even if the socket brought its outcome first, but then its reply is old news. */
async function changeMe(call: (http: Http) => Promise<Me>, queryApi: BaseQueryApi): Promise<void> {
  const owner = (): string | null => selectOwner(queryApi.getState() as SessionRoot);
  const before = owner();
  const me = await call(servicesOf(queryApi).http);
  if (owner() === before) queryApi.dispatch(applyMe(me));
}

function currentOrNewCode(http: Http): Promise<PairingCodeReply> {
  return http.call('GET /pairing/code').catch((error: unknown) => {
    if (isRefusedAs('code_not_found', error)) return http.call('POST /pairing/code');
    throw error;
  });
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    serverConfig: build.query<ServerConfig, void>({
      queryFn: calling((http) => http.call('GET /config')),
      providesTags: ['Config'],
    }),
    chooseServer: build.mutation<void, string>({
      queryFn: (address, queryApi) =>
        attempt(async () => {
          const serverUrl = await probeServer(address);
          // Whatever is left here came from another server, or belongs to it.
          if (selectOwner(queryApi.getState() as SessionRoot)) await queryApi.dispatch(wipeAccount());
          await servicesOf(queryApi).storage.write(SERVER_URL, serverUrl);
          queryApi.dispatch(serverChosen(serverUrl));
        }),
      invalidatesTags: ['Config'],
    }),
    requestCode: build.mutation<void, { email: string }>({
      queryFn: calling((http, body) => http.call('POST /auth/request-code', { body })),
    }),
    verifyCode: build.mutation<void, Omit<VerifyCode, 'device'>>({
      queryFn: (credentials, { dispatch }) => attempt(async () => void (await dispatch(signIn(credentials)))),
    }),
    passwordSignIn: build.mutation<void, Omit<PasswordSignIn, 'device'>>({
      queryFn: (credentials, { dispatch }) => attempt(async () => void (await dispatch(signIn(credentials)))),
    }),
    updateMe: build.mutation<void, UpdateMe>({
      queryFn: (body, queryApi) =>
        attempt(() => changeMe((http) => http.callRegardless('PUT /me', { body }), queryApi)),
    }),
    pairingCode: build.query<PairingCodeReply, void>({
      queryFn: calling(currentOrNewCode),
      providesTags: ['PairingCode'],
    }),
    regenerateCode: build.mutation<PairingCodeReply, void>({
      queryFn: calling((http) => http.call('POST /pairing/code')),
      invalidatesTags: ['PairingCode'],
    }),
    join: build.mutation<void, { code: string }>({
      queryFn: (body, queryApi) =>
        attempt(() => changeMe((http) => http.callRegardless('POST /pairing/join', { body }), queryApi)),
    }),
    unpair: build.mutation<void, { coupleId: string }>({
      queryFn: (body, queryApi) =>
        attempt(() => changeMe((http) => http.callRegardless('POST /unpair', { body }), queryApi)),
    }),
    devices: build.query<Device[], void>({
      queryFn: calling(async (http) => (await http.call('GET /devices')).items),
      providesTags: ['Devices'],
    }),
    signOutDevice: build.mutation<void, string>({
      queryFn: calling((http, id) => http.call('DELETE /devices/:id', { id })),
      invalidatesTags: ['Devices'],
    }),
    signOutOthers: build.mutation<void, void>({
      queryFn: calling((http) => http.call('DELETE /devices')),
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
