import { readdirSync } from 'node:fs';
import type { ApiClient, Member } from './api';

/** Every screen of the app, from the files of its router, as in `/ads/[id]`. */
export const appRoutes = (appFolder: string) =>
  readdirSync(appFolder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+|callback/.test(file))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|\/index|\.tsx$/g, '') || '/')
    .sort();

/** Gives the member something on each of their screens, and a real address for each route that needs one. */
export async function routeAddresses(client: ApiClient, member: Member): Promise<Record<string, string>> {
  const first = async (path: string) => (await client.as(member, 'GET', path)).items[0];
  const phone = '+1 202 555 0144';
  const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);

  await client.as(member, 'PATCH', '/me', { isEmployer: true });
  const ad = await first('/ads?subcategory=trucks');
  const event = await first(`/events?category=cinema&date=${tomorrow}`);
  const place = await first('/organisations');
  const vacancy = await client.as(member, 'POST', '/vacancies', {
    title: 'Lorry driver',
    employerName: 'Sample haulage',
    description: 'Day shifts.',
    phone,
  });
  const resume = await client.as(member, 'POST', '/resumes', {
    position: 'Mechanic',
    experience: 'Ten years.',
    phone,
  });
  const own = await client.as(member, 'POST', '/ads', {
    ...ad,
    title: 'A tipper with a long title that needs two lines',
    phone,
  });
  await client.backoffice(`/ads/${own.id}/approve`, { revision: own.revision });
  await client.as(member, 'PUT', `/me/saved-ads/${ad.id}`);

  return {
    '/ads/[id]': `/ads/${ad.id}`,
    '/sellers/[id]': `/sellers/${ad.userId}`,
    '/news/[id]': `/news/${(await first('/news')).id}`,
    '/events/[id]': `/events/${event.id}`,
    '/checkout/[sessionId]': `/checkout/${event.sessions[0].id}`,
    '/organisations/[id]': `/organisations/${place.id}`,
    '/review': `/review?targetType=organisation&targetId=${place.id}`,
    '/photo-reports/[id]': `/photo-reports/${(await first('/photo-reports')).id}`,
    '/vacancies/[id]': `/vacancies/${vacancy.id}`,
    '/resumes/[id]': `/resumes/${resume.id}`,
  };
}
