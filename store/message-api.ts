import type { Message } from '@/contract/records';
import type { SendMessage } from '@/contract/requests';

import { api, calling } from './api';

export const { useSendMessageMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sendMessage: build.mutation<Message, SendMessage>({
      queryFn: calling((http, body) => http.call('POST /messages', { body })),
      invalidatesTags: ['Timeline', 'Stats'],
    }),
  }),
});
