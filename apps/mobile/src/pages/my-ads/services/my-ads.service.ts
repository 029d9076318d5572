import { tagsChangedByAd } from '@/lib/ads/own-ads.service';
import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { useMoveAdMutation, useDeleteAdMutation } = defineEndpoints(({ write }) => ({
  moveAd: write(
    ({ id, move }: { id: string; move: 'renew' | 'sold' }) => call(`POST /ads/:id/${move}`, { id }),
    { invalidatesTags: (_, error, { id }) => tagsChangedByAd(error, id) },
  ),
  deleteAd: write((id: string) => call('DELETE /ads/:id', { id }), {
    invalidatesTags: (_, error, id) => tagsChangedByAd(error, id),
  }),
}));
