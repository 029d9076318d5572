import { blankable, textField } from '@city-guide/contract/common/fields';
import { z } from 'zod';
import { adKind } from '../modules/board/ads/ad-kind';
import { findInOrder } from '../modules/moderation/kinds';
import { MAX_RESULTS, memberRows, searchAds, searchMembers } from '../modules/moderation/search';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { LabelledInput } from '../platform/pages/forms';
import { NothingHere, OfficePage } from './layout';
import { MemberRows } from './member-parts';
import { PostRows } from './post-parts';

const schema = { querystring: z.object({ q: blankable(textField({ max: 200 })) }) };

const SearchForm = ({ label, value }: { label: string; value?: string }) => (
  <form class="search" role="search">
    <LabelledInput name="q" type="search" label={label} value={value} />
    <button class="button">Search</button>
  </form>
);

const Truncation = ({ found }: { found: unknown[] }) =>
  found.length >= MAX_RESULTS ? (
    <p class="quiet">Only the latest are shown. Search more exactly to find others.</p>
  ) : null;

export const searchPages: Routes = (app, context) => {
  app.get('/backoffice/ads', { schema }, async (request, reply) => {
    const { q } = request.query;
    const ads = q ? await findInOrder(context, adKind, await searchAds(context, q)) : [];
    return sendPage(
      reply,
      <OfficePage request={request} section="Ads">
        <SearchForm label="Words, or the ad's link" value={q} />
        {ads.length > 0 ? (
          <PostRows type="ad" posts={ads} />
        ) : (
          <NothingHere>
            {q ? 'No ad matches. Try fewer words.' : 'Find an ad to read it or take it down.'}
          </NothingHere>
        )}
        <Truncation found={ads} />
      </OfficePage>,
    );
  });

  app.get('/backoffice/members', { schema }, async (request, reply) => {
    const { q } = request.query;
    const members = memberRows(context);
    const groups = q
      ? { Found: await searchMembers(context, q) }
      : {
          Moderators: await members
            .where('isModerator', '=', true)
            .orderBy('displayName')
            .limit(200)
            .execute(),
          Banned: await members
            .where('bannedAt', 'is not', null)
            .orderBy('bannedAt', 'desc')
            .limit(MAX_RESULTS)
            .execute(),
        };
    return sendPage(
      reply,
      <OfficePage request={request} section="Members">
        <SearchForm label="Name or email" value={q} />
        <p class="quiet">Open a member to ban them, or to add or remove them as a moderator.</p>
        {Object.entries(groups).map(([title, found]) => (
          <section key={title} class="stack">
            <h2>{title}</h2>
            {found.length > 0 ? <MemberRows members={found} /> : <NothingHere>No one.</NothingHere>}
            <Truncation found={found} />
          </section>
        ))}
      </OfficePage>,
    );
  });
};
