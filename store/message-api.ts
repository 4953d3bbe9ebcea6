import type { Message } from '@/contract/records';
import type { SendMessage } from '@/contract/requests';

import { api } from './api';

export const { useSendMessageMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sendMessage: build.mutation<Message, SendMessage>({
      query: (data) => ({ url: '/messages', method: 'POST', data }),
      invalidatesTags: ['Timeline', 'Stats'],
    }),
  }),
});
