import type { AdPhoto } from '@city-guide/contract/board/views';

import { backend } from '@/lib/api/backend';

// A photo on a weak connection takes far longer than the usual limit for a call.
const UPLOAD_TIMEOUT_MS = 90_000;

export const { useUploadPhotoMutation } = backend.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<AdPhoto, { file: Blob; onProgress: (share: number) => void }>({
      query({ file, onProgress }) {
        const data = new FormData();
        data.append('file', file);
        return {
          url: '/photos',
          method: 'POST',
          data,
          // Without it axios labels a form as URL-encoded on Android. The platform adds the boundary.
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        };
      },
    }),
  }),
});
