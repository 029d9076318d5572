import { DAY } from '@city-guide/contract/common/durations';
import { boardOf, truck } from './board';
import { resume, vacancy } from './jobs';
import { newModerator } from './office';
import type { TestServer } from './server';

/** Gives a member one of everything that a member can own, each public where it can be. */
export async function acquireEverything(server: TestServer, token: string) {
  const board = boardOf(server);
  const send = (method: string, path: string, body?: unknown) => server.ok(method, path, { token, body });
  const [story] = (await server.get('/news')).items;
  const [place] = (await server.get('/organisations')).items;
  const session = await server.db
    .selectFrom('eventSessions')
    .select('id')
    .where('ticketUrl', 'is not', null)
    .where('startsAt', '>', new Date(Date.now() + DAY))
    .executeTakeFirstOrThrow();

  await send('PATCH', '/me', { isEmployer: true });
  const photo = await board.photo(token);
  const ad = await board.publish(token, truck({ photoIds: [photo.id] }));
  const job = await send('POST', '/vacancies', vacancy());
  await (await newModerator(server)).send(`/posts/vacancy/${job.id}`, { action: 'approve', revision: '1' });
  await send('PUT', `/me/saved-ads/${ad.id}`);
  await send('PUT', `/me/favourites/${place.id}`);
  await send('PUT', '/me/notice-settings', { moderation: true, expiry: false, savedSearches: true });
  return {
    photo,
    ad,
    place,
    vacancy: job,
    draft: await board.post(token, { ...truck(), draft: true }),
    resume: await send('POST', '/resumes', resume()),
    comment: await send('POST', '/comments', { targetType: 'news', targetId: story.id, text: 'Good news.' }),
    review: await send('PUT', '/reviews', {
      targetType: 'organisation',
      targetId: place.id,
      rating: 4,
      text: 'A pleasant place.',
    }),
    ticket: await send('POST', '/tickets', { sessionId: session.id }),
    search: await send('POST', '/me/saved-searches', { query: 'category=transport' }),
  };
}
