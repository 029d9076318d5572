import { readTrail } from '../modules/members/audit/trail';
import type { Post, PostKind } from '../modules/members/posts/post-kind';
import { withFlags } from '../modules/moderation/flags';
import { proposedVersion } from '../modules/moderation/kinds';
import { readOpenReports } from '../modules/moderation/reports';
import type { Context } from '../platform/context';
import { FactList, formatMoment } from '../platform/pages/facts';
import { say } from '../platform/texts';
import { Panel } from './layout';
import { findMember, MemberBadges, MemberLink, recordOf, TrailLines } from './member-parts';
import { ChangeTable, FlagBadges, PhotoGrid, StatusBadge } from './post-parts';
import { reportRecord, ReportsPanel } from './report-parts';
import { KeyHint, ReviewPanel, TakeDownPanel } from './verdict-forms';

async function authorPanel(context: Context, memberId: string) {
  const author = await findMember(context, memberId);
  const { items: trail } = await readTrail(context.db, { memberId });
  return (
    <Panel title={say('office:post.author')}>
      <p class="row">
        <MemberLink id={author.id} name={author.displayName} />
        <MemberBadges member={author} />
      </p>
      <FactList facts={await recordOf(context, author)} />
      <TrailLines entries={trail.slice(0, 5)} city={context.settings.city} />
    </Panel>
  );
}

/** All that a decision needs, on one page. `next` is the post that follows in the queue. */
export async function postView(context: Context, kind: PostKind, post: Post, next?: string) {
  const reports = await readOpenReports(context.db, kind.type, post.id);
  const reporters = new Set(reports.map(({ reporterId }) => reporterId)).size;
  const history = (await kind.history?.(post.id, context)) ?? [];
  const { waiting } = post;
  const shown = proposedVersion(post);
  const flags = (await withFlags(context, kind, [post])).flatMap((each) => each.flags);

  return (
    <>
      <div class="row spread">
        <p class="row">
          <span class="badge">{say(`moderation:kind.${kind.type}`)}</span>
          <StatusBadge status={post.status} />
          {reporters > 0 && (
            <span class="badge danger">{say('office:queue.reports', { count: reporters })}</span>
          )}
          <FlagBadges flags={flags} />
        </p>
        {next && (
          <a class="button plain" href={next} aria-keyshortcuts="S">
            {say('office:post.skip')} <KeyHint>S</KeyHint>
          </a>
        )}
      </div>
      <div class="columns">
        <div class="stack">
          {waiting?.edit && (
            <Panel title={say('office:post.edit')}>
              <ChangeTable {...waiting.edit} />
            </Panel>
          )}
          <article class="card stack roomy">
            {waiting?.edit && <h2>{say('office:post.preview')}</h2>}
            <PhotoGrid photos={shown.photos} isLarge />
            {shown.facts && <FactList facts={shown.facts} />}
            {shown.text && <p class="prose">{shown.text}</p>}
          </article>
        </div>
        <div class="stack verdicts">
          {reports.length > 0 && <ReportsPanel reports={reports} />}
          {waiting && kind.review && (
            <ReviewPanel
              revision={post.revision}
              reasons={kind.review.reasons}
              otherPlaces={await kind.review.otherPlaces?.(post.id, context)}
            />
          )}
          {post.isPublic && (!waiting || reports.length > 0) && (
            <TakeDownPanel hasKeys={!waiting && reports.length > 0} />
          )}
        </div>
        <div class="stack">
          {await authorPanel(context, post.authorId)}
          {await reportRecord(context, post.authorId, reports)}
          {history.length > 0 && (
            <Panel title={say('office:post.history')}>
              <ul class="lines">
                {history.map(({ at, text }, index) => (
                  <li key={index}>
                    <p>{text}</p>
                    <p class="quiet small">{formatMoment(at, context.settings.city)}</p>
                  </li>
                ))}
              </ul>
            </Panel>
          )}
        </div>
      </div>
    </>
  );
}
