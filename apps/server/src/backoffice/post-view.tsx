import { readTrail } from '../modules/members/audit/trail';
import type { Post, PostKind } from '../modules/members/posts/post-kind';
import { flagsOf, readWordList } from '../modules/moderation/flags';
import { readOpenReports } from '../modules/moderation/queue';
import type { Context } from '../platform/context';
import { FactList, formatMoment } from '../platform/pages/facts';
import { say } from '../platform/texts';
import { Panel } from './layout';
import { findMember, MemberBadges, MemberLink, recordOf, TrailLines } from './member-parts';
import { ChangeTable, FlagBadges, PhotoGrid, StatusBadge } from './post-parts';
import { KeyHint, ReportsPanel, ReviewPanel, TakeDownPanel } from './verdict-forms';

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
  const history = (await kind.history?.(post.id, context)) ?? [];
  const { waiting } = post;
  const shown = waiting?.edit ?? post;

  return (
    <>
      <div class="row spread">
        <p class="row">
          <span class="badge">{say(`moderation:kind.${kind.type}`)}</span>
          <StatusBadge status={post.status} />
          <FlagBadges flags={await flagsOf(context, kind, post, await readWordList(context))} />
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
              <ChangeTable before={post} after={waiting.edit} />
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
            <ReviewPanel revision={waiting.revision} reasons={kind.review.reasons} />
          )}
          {post.isPublic && (!waiting || reports.length > 0) && (
            <TakeDownPanel hasKeys={!waiting && reports.length > 0} />
          )}
        </div>
        <div class="stack">
          {await authorPanel(context, post.authorId)}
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
