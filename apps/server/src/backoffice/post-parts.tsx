import type { Flag } from '@city-guide/contract/members/queue';
import type { ReportTargetType } from '@city-guide/contract/members/report-reasons';
import type { ComponentChildren } from 'preact';
import type { Post, PostContent } from '../modules/members/posts/post-kind';
import type { QueueFilter } from '../modules/moderation/queue';
import { richText } from '../platform/pages/rich-text';
import { say } from '../platform/texts';

const TONES: Record<string, string> = {
  active: 'success',
  visible: 'success',
  pending: 'warning',
  rejected: 'danger',
};

export const filterQuery = (filter: QueueFilter) => (filter ? `?show=${filter}` : '');

export const postAddress = ({ type, id }: { type: ReportTargetType; id: string }, filter?: QueueFilter) =>
  `/backoffice/posts/${type}/${encodeURIComponent(id)}${filterQuery(filter)}`;

/** Names a post within a sentence. Without `id` it leads nowhere, and without `title` only its kind is left. */
export function PostMention({
  type,
  id,
  title,
}: {
  type: ReportTargetType;
  id: string | null;
  title: string | null;
}) {
  if (title === null) return <>{say(`office:post.unnamed.${type}`)}</>;
  return (
    <>
      {richText(`office:post.named.${type}`, {
        title: id ? <a href={postAddress({ type, id })}>{title}</a> : title,
      })}
    </>
  );
}

const statusName = (status: Post['status']) =>
  say(
    status === 'pending' || status === 'visible' ? `office:post.status.${status}` : `posts:status.${status}`,
  );

export const StatusBadge = ({ status }: Pick<Post, 'status'>) => (
  <span class={`badge ${TONES[status] ?? ''}`}>{statusName(status)}</span>
);

export const FlagBadges = ({ flags }: { flags: Flag[] }) => (
  <>
    {flags.map(({ text }) => (
      <span key={text} class="badge warning">
        {text}
      </span>
    ))}
  </>
);

export function PhotoGrid({ photos = [], isLarge }: Pick<PostContent, 'photos'> & { isLarge?: boolean }) {
  if (photos.length === 0) return null;
  return (
    <div class={isLarge ? 'photos large' : 'photos'}>
      {photos.map(({ url, thumbUrl }, index) => (
        <a key={url} href={url} target="_blank">
          <img
            src={isLarge ? url : thumbUrl}
            alt={say('office:post.photo', { position: index + 1, total: photos.length })}
            loading="lazy"
          />
        </a>
      ))}
    </div>
  );
}

export const factLine = ({ facts = {} }: PostContent) => Object.values(facts).join(' · ');

/** Posts as rows that lead to their pages. */
export function PostRows({ type, posts }: { type: ReportTargetType; posts: Post[] }) {
  return (
    <ul class="entries">
      {posts.map((post) => (
        <li key={post.id} class="card entry">
          {post.photos?.[0] && <img src={post.photos[0].thumbUrl} alt="" loading="lazy" />}
          <div>
            <a class="title" href={postAddress({ type, id: post.id })}>
              {post.title}
            </a>
            <p class="quiet small clipped">{factLine(post) || post.text}</p>
            <p>
              <StatusBadge status={post.status} />
            </p>
          </div>
        </li>
      ))}
    </ul>
  );
}

const wordsOf = ({ title, text, facts }: PostContent): Record<string, string> => ({
  [say('office:changes.title')]: title,
  [say('office:changes.text')]: text,
  ...facts,
});

function ChangeRow({
  label,
  before,
  after,
}: {
  label: string;
  before: ComponentChildren;
  after: ComponentChildren;
}) {
  return (
    <tr>
      <th scope="row">{label}</th>
      <td>{before}</td>
      <td>{after}</td>
    </tr>
  );
}

/** Only what an edit changes, as before and after. */
export function ChangeTable({ before, after }: { before: PostContent; after: PostContent }) {
  const [was, is] = [wordsOf(before), wordsOf(after)];
  const labels = Object.keys({ ...was, ...is }).filter((label) => was[label] !== is[label]);
  return (
    <table class="changes">
      <thead>
        <tr>
          <th scope="col">{say('office:changes.field')}</th>
          <th scope="col">{say('office:changes.before')}</th>
          <th scope="col">{say('office:changes.after')}</th>
        </tr>
      </thead>
      <tbody>
        {labels.map((label) => (
          <ChangeRow
            key={label}
            label={label}
            before={was[label] || say('office:changes.none')}
            after={<ins>{is[label] || say('office:changes.none')}</ins>}
          />
        ))}
        {JSON.stringify(before.photos) !== JSON.stringify(after.photos) && (
          <ChangeRow
            label={say('office:changes.photos')}
            before={<PhotoGrid photos={before.photos} />}
            after={<PhotoGrid photos={after.photos} />}
          />
        )}
      </tbody>
    </table>
  );
}
