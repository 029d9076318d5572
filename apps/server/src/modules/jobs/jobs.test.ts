import { DAY } from '@city-guide/contract/common/durations';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { writeStoredValue } from '../../platform/stored-values';
import { newEmployer, resume, vacancy } from '../../test/jobs';
import { newModerator } from '../../test/office';
import { serverForTests } from '../../test/server';
import { reindexJobs } from './upkeep';

const server = serverForTests();
let office, token;

beforeAll(async () => void (office = await newModerator(server)));
beforeEach(async () => {
  for (const table of ['vacancies', 'resumes']) await server.db.deleteFrom(table).execute();
  await server.setClock(Date.now());
  ({ token } = await newEmployer(server));
});

const post = (fields?) => server.call('POST', '/vacancies', { token, body: vacancy(fields) });
const edit = (id, fields?) => server.ok('PUT', `/vacancies/${id}`, { token, body: vacancy(fields) });
const decide = (id, form = {}) =>
  office.send(`/posts/vacancy/${id}`, { action: 'approve', revision: '1', ...form });
const titles = async (query = '') => (await server.all(`/vacancies${query}`)).map(({ title }) => title);

async function publish(fields?) {
  const { id } = (await post(fields)).body;
  await decide(id);
  return server.get(`/vacancies/${id}`);
}

describe('a vacancy', () => {
  test('is for employers to post, and is public only once approved', async () => {
    const refused = await server.call('POST', '/vacancies', {
      token: (await server.member()).token,
      body: vacancy(),
    });
    expect(refused.body.code).toBe('not-employer');
    const { body } = await post({ salaryFrom: '€2,800', salaryTo: '', phone: '085 012 3456' });
    expect(body).toMatchObject({
      status: 'pending',
      salaryFrom: 2800,
      salaryTo: null,
      phone: '+353850123456',
    });
    expect((await server.call('GET', `/vacancies/${body.id}`)).status).toBe(404);
    await decide(body.id);
    const [card] = await server.all('/vacancies');
    expect(card.id).toBe(body.id);
    expect(card).not.toHaveProperty('phone');
    expect((await server.get('/me/notices', token)).items).toMatchObject([
      { kind: 'approved', targetType: 'vacancy' },
    ]);
  });

  test('names every faulty field at once', async () => {
    const { body } = await post({ title: '', salaryFrom: 5000, salaryTo: 100, phone: '12' });
    expect(body.errors.map(({ path }) => path).sort()).toEqual(['phone', 'salaryTo', 'title']);
  });

  test('is closed with the reason when refused, and can be fixed', async () => {
    const { id } = (await post()).body;
    await decide(id, { action: 'reject', note: 'Name the employer.' });
    expect(await server.all('/me/vacancies', token)).toMatchObject([
      { status: 'closed', rejectionReason: 'Name the employer.' },
    ]);
    expect(await edit(id)).toMatchObject({ status: 'pending', rejectionReason: null });
  });

  test('is reviewed again after a change, and keeps its dates', async () => {
    const live = await publish();
    await server.setClock(Date.now() + 10 * DAY);
    expect(await edit(live.id)).toEqual(live);
    await edit(live.id, { title: 'Bus driver' });
    expect((await decide(live.id)).status).toBe(409);
    expect(await titles()).toEqual([]);
    await decide(live.id, { revision: '2' });
    expect(await server.get(`/vacancies/${live.id}`)).toEqual({ ...live, title: 'Bus driver', revision: 2 });
  });

  test('expires after 30 days with no job having run, and can be posted again', async () => {
    const { id, publishedAt } = await publish();
    server.context.clock.moveTo(new Date(Date.parse(publishedAt) + 30 * DAY));
    expect(await titles()).toEqual([]);
    expect((await server.get(`/vacancies/${id}`, token)).status).toBe('expired');
    expect(await edit(id)).toMatchObject({ status: 'pending', expiresAt: null });
  });

  test('takes one of 20 places until it is closed, even when many are posted at once', async () => {
    const answers = await Promise.all(Array.from({ length: 25 }, () => post()));
    const accepted = answers.filter(({ status }) => status === 201);
    expect(accepted).toHaveLength(20);
    await server.ok('POST', `/vacancies/${accepted[0].body.id}/close`, { token });
    expect((await post()).status).toBe(201);
    expect(new Set((await server.all('/me/vacancies', token)).map(({ id }) => id)).size).toBe(21);
  });

  test('is found by its words and by the most that it pays', async () => {
    await publish();
    await publish({ title: 'Café cook', salaryFrom: 2000, salaryTo: null });
    await publish({ title: 'Volunteer driver', salaryFrom: null, salaryTo: null });
    expect(await titles('?q=drivers')).toEqual(['Volunteer driver', 'Lorry driver']);
    expect(await titles(`?q=${encodeURIComponent("CAFE & 'co")}`)).toEqual(['Café cook']);
    expect(await titles('?salaryMin=3,400')).toEqual(['Lorry driver']);
    expect(await titles('?salaryMin=0')).toEqual(['Café cook', 'Lorry driver']);
    expect((await server.call('GET', '/vacancies?salaryMin=3k')).body.errors[0].message).toContain('in full');
  });
});

test('a change of language makes the search terms anew', async () => {
  await publish();
  await server.db.updateTable('vacancies').set({ terms: '' }).execute();
  await reindexJobs(server.context);
  expect(await titles('?q=drivers')).toEqual([]);
  await writeStoredValue(server.db, 'jobs-language', 'german');
  await reindexJobs(server.context);
  expect(await titles('?q=drivers')).toEqual(['Lorry driver']);
});

describe('a résumé', () => {
  async function posted(fields?) {
    const author = await server.member();
    const { id } = await server.ok('POST', '/resumes', { token: author.token, body: resume(fields) });
    return {
      id,
      act: (move) => server.call('POST', `/resumes/${id}/${move}`, { token: author.token }),
      author,
    };
  }
  const positions = async (query = '') =>
    (await server.all(`/resumes${query}`, token)).map(({ position }) => position);

  test('is read by employers and by its owner alone', async () => {
    const { id, author } = await posted();
    const stranger = await server.member();
    const statusOf = async (path, reader) => (await server.call('GET', path, { token: reader })).status;
    expect(await statusOf('/resumes', author.token)).toBe(403);
    expect(await statusOf(`/resumes/${id}`, stranger.token)).toBe(403);
    expect(await statusOf(`/resumes/${id}`, author.token)).toBe(200);
    expect(await server.get(`/resumes/${id}`, token)).toMatchObject({
      phone: '+12025550142',
      authorName: 'Sample member',
    });
  });

  test('is found by its words and salary', async () => {
    await posted();
    await posted({ position: 'Baker', salaryWanted: 2000 });
    expect(await positions('?q=weld')).toEqual(['Welder']);
    expect(await positions('?salaryMax=2000')).toEqual(['Baker']);
  });

  test('can be hidden and shown, unless a moderator took it down', async () => {
    const { id, act } = await posted();
    await act('hide');
    expect(await positions()).toEqual([]);
    expect((await server.call('GET', `/resumes/${id}`, { token })).status).toBe(404);
    await act('show');
    expect(await positions()).toEqual(['Welder']);
    await office.send(`/posts/resume/${id}`, { action: 'take-down', preset: 'It is spam.' });
    expect((await act('show')).body.code).toBe('taken-down');
    expect(await positions()).toEqual([]);
  });

  test('is one of five at most', async () => {
    const answers = await Promise.all(
      Array.from({ length: 7 }, () => server.call('POST', '/resumes', { token, body: resume() })),
    );
    expect(answers.filter(({ body }) => body.code === 'resume-limit')).toHaveLength(2);
  });
});
