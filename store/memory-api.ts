import type { Memory } from '@/contract/records';
import type { AddMemory, EditMemory } from '@/contract/requests';
import { photoForm } from '@/services/photos/photos-file';

import { api, attempt, servicesOf } from './api';
import { removeRecord } from './remove-record';

/** Half a megabyte takes this long on a very slow mobile network. */
const UPLOAD_TIMEOUT_MS = 120_000;

const invalidatesTags = ['Timeline', 'Stats'] as const;

export const { useUploadPhotoMutation, useAddMemoryMutation, useEditMemoryMutation, useDeleteMemoryMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      uploadPhoto: build.mutation<{ id: string }, string>({
        query: (dataUri) => ({ url: '/photos', method: 'POST', data: photoForm(dataUri), timeout: UPLOAD_TIMEOUT_MS }),
      }),
      addMemory: build.mutation<Memory, AddMemory>({
        query: (data) => ({ url: '/memories', method: 'POST', data }),
        invalidatesTags,
      }),
      editMemory: build.mutation<Memory, EditMemory & { id: string }>({
        query: ({ id, ...data }) => ({ url: `/memories/${id}`, method: 'PATCH', data }),
        invalidatesTags,
      }),
      deleteMemory: build.mutation<void, string>({
        queryFn: (id, queryApi) => attempt(() => removeRecord(servicesOf(queryApi).http, `/memories/${id}`)),
        invalidatesTags,
      }),
    }),
  });
