import type { Memory } from '@/contract/records';
import type { AddMemory, EditMemory } from '@/contract/requests';
import { photoForm } from '@/services/photos/photos-file';

import { api, calling } from './api';
import { removeRecord } from './remove-record';

/** Half a megabyte takes this long on a very slow mobile network. */
const UPLOAD_TIMEOUT_MS = 120_000;

const invalidatesTags = ['Timeline', 'Stats'] as const;

export const { useUploadPhotoMutation, useAddMemoryMutation, useEditMemoryMutation, useDeleteMemoryMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      uploadPhoto: build.mutation<{ id: string }, string>({
        queryFn: calling((http, dataUri) =>
          http.call('POST /photos', { query: {}, body: photoForm(dataUri), timeout: UPLOAD_TIMEOUT_MS }),
        ),
      }),
      addMemory: build.mutation<Memory, AddMemory>({
        queryFn: calling((http, body) => http.call('POST /memories', { body })),
        invalidatesTags,
      }),
      editMemory: build.mutation<Memory, EditMemory & { id: string }>({
        queryFn: calling((http, { id, ...body }) => http.call('PATCH /memories/:id', { id, body })),
        invalidatesTags,
      }),
      deleteMemory: build.mutation<void, string>({
        queryFn: calling((http, id) => removeRecord(http.call('DELETE /memories/:id', { id, query: {} }))),
        invalidatesTags,
      }),
    }),
  });
