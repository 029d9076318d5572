import { DAY } from '@city-guide/contract/common/durations';
import axios from 'axios';

import { BACKOFFICE_KEY } from '../../../../e2e/support/demo-server';

const baseURL = process.env.EXPO_PUBLIC_API_URL;

/** Calls the server past the app. A refusal throws. */
export const api = async ({ token }, method, path, data) =>
  (
    await axios({
      baseURL,
      method,
      url: `/api/v1${path}`,
      data,
      headers: { authorization: `Bearer ${token}`, ...(!data && { 'content-type': false }) },
    })
  ).data;

export const listOf = async (member, path) => (await api(member, 'GET', path)).items;

/** Each sign-in takes one of the spare tokens. */
export const newMember = async (spareTokens = 4) =>
  (await axios.post(`${baseURL}/demo/members`, { spareTokens })).data;

export const decide = ({ id, revision }, verdict) =>
  api({ token: BACKOFFICE_KEY }, 'POST', `/backoffice/ads/${id}/${verdict}`, {
    revision,
    ...(verdict === 'reject' && { reason: 'Misleading' }),
  });

const PHONE = '087 123 4567';
export const SOFA = {
  category: 'goods',
  subcategory: 'home',
  title: 'Green sofa',
  price: '1200',
  phone: PHONE,
};
export const RESUME = { position: 'Welder', salaryWanted: '3000', experience: 'Eight years.', phone: PHONE };
export const VACANCY = {
  title: 'Driver',
  employerName: 'Sample Haulage',
  description: 'Day routes.',
  phone: PHONE,
};
export const PLACE = { targetType: 'organisation', targetId: 'sample-noodle-yard' };
export const STORY = { targetType: 'news', targetId: 'sample-story-2' };

export async function commentsOf(member) {
  const comments = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await api(
      member,
      'GET',
      `/comments?targetType=news&targetId=${STORY.targetId}${cursor && `&cursor=${cursor}`}`,
    );
    comments.push(...page.items.filter(({ userId }) => userId === member.id));
    cursor = page.nextCursor;
  }
  return comments;
}

/** A film's session that is days away. */
export async function lateSessionId(member) {
  const date = new Date(Date.now() + 3 * DAY).toISOString().slice(0, 10);
  const [film] = await listOf(member, `/events?category=cinema&date=${date}`);
  return film.sessions.at(-1).id;
}

/** Presses a button on the pretend cinema's page. */
export const payAtCinema = (checkoutUrl, outcome) =>
  axios.post(checkoutUrl, new URLSearchParams({ outcome }).toString());
