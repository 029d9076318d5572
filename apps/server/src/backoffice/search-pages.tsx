import { blankable, textField } from '@city-guide/contract/common/fields';
import { z } from 'zod';
import { adKind } from '../modules/board/ads/ad-kind';
import { findInOrder } from '../modules/moderation/kinds';
import { MAX_RESULTS, memberRows, searchAds, searchMembers } from '../modules/moderation/search';
import type { Routes } from '../platform/module';
import { sendPage } from '../platform/pages/document';
import { LabelledInput } from '../platform/pages/forms';
import { say } from '../platform/texts';
import { NothingHere, OfficePage } from './layout';
import { MemberRows } from './member-parts';
import { PostRows } from './post-parts';

const schema = { querystring: z.object({ q: blankable(textField({ max: 1000 })) }) };

const SearchForm = ({ label, value }: { label: string; value?: string }) => (
  <form class="search" role="search">
    <LabelledInput name="q" type="search" label={label} value={value} />
    <button class="button">{say('office:search.action')}</button>
  </form>
);

const Truncation = ({ found }: { found: unknown[] }) =>
  found.length >= MAX_RESULTS ? <p class="quiet">{say('office:search.truncated')}</p> : null;

export const searchPages: Routes = (app, context) => {
  app.get('/backoffice/ads', { schema }, async (request, reply) => {
    const { q } = request.query;
    const ads = q ? await findInOrder(context, adKind, await searchAds(context, q)) : [];
    return sendPage(
      reply,
      <OfficePage request={request} section="ads">
        <SearchForm label={say('office:search.adLabel')} value={q} />
        {ads.length > 0 ? (
          <PostRows type="ad" posts={ads} />
        ) : (
          <NothingHere>{q ? say('office:search.noAds') : say('office:search.adHint')}</NothingHere>
        )}
        <Truncation found={ads} />
      </OfficePage>,
    );
  });

  app.get('/backoffice/members', { schema }, async (request, reply) => {
    const { q } = request.query;
    const members = memberRows(context);
    const groups = q
      ? { [say('office:search.found')]: await searchMembers(context, q) }
      : {
          [say('office:search.moderators')]: await members
            .where('isModerator', '=', true)
            .orderBy('displayName')
            .limit(200)
            .execute(),
          [say('office:search.banned')]: await members
            .where('bannedAt', 'is not', null)
            .orderBy('bannedAt', 'desc')
            .limit(MAX_RESULTS)
            .execute(),
        };
    return sendPage(
      reply,
      <OfficePage request={request} section="members">
        <SearchForm label={say('office:search.memberLabel')} value={q} />
        <p class="quiet">{say('office:search.memberHint')}</p>
        {Object.entries(groups).map(([title, found]) => (
          <section key={title} class="stack">
            <h2>{title}</h2>
            {found.length > 0 ? (
              <MemberRows members={found} />
            ) : (
              <NothingHere>{say('office:search.noMembers')}</NothingHere>
            )}
            <Truncation found={found} />
          </section>
        ))}
      </OfficePage>,
    );
  });
};
