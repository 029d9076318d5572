import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import { subjectTags } from '../api/tags';

export const favouritesApi = defineEndpoints(({ read }) => ({
  favouritePlaces: read(() => call('GET /me/favourites'), {
    providesTags: (page) => ['Favourites', ...subjectTags('organisation', page?.items)],
  }),
}));
