import type { PriceGuideQuery } from '@city-guide/contract/board/posting-help';
import { SECOND } from '@city-guide/contract/common/durations';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

// A photo on a weak connection takes far longer than the usual limit for a call.
const UPLOAD_TIMEOUT_MS = 90 * SECOND;

export const { uploadPhoto } = defineEndpoints(({ write }) => ({
  uploadPhoto: write(({ file, onProgress }: { file: Blob; onProgress: (share: number) => void }) => {
    const data = new FormData();
    data.append('file', file);
    return {
      ...call('POST /photos'),
      data,
      // Without it axios labels a form as URL-encoded on Android. The platform adds the boundary.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    };
  }),
})).endpoints;

const NOT_KEPT = { keepUnusedDataFor: 0 };

export const { useAdProposalQuery, usePriceGuideQuery, useValuesInUseQuery } = defineEndpoints(
  ({ read }) => ({
    adProposal: read((title: string) => call('GET /ads/proposal', { query: { title } }), NOT_KEPT),
    priceGuide: read((query: PriceGuideQuery) => call('GET /ads/price-guide', { query }), NOT_KEPT),
    valuesInUse: read((query: string) => call('GET /ads/facets', { query }), NOT_KEPT),
  }),
);
