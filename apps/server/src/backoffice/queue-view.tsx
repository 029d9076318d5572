import type { Post, PostKind } from '../modules/members/posts/post-kind';
import { POST_KINDS } from '../modules/moderation/kinds';
import type { countQueue, QueueEntry, QueueFilter } from '../modules/moderation/queue';
import { formatDuration } from '../platform/pages/facts';
import { say } from '../platform/texts';
import { NothingHere, OfficeForm } from './layout';
import { ChangeTable, factLine, filterQuery, FlagBadges, PhotoGrid, postAddress } from './post-parts';

export type QueueItem = QueueEntry & { kind: PostKind; post: Post; flags: string[] };

type QueueViewProps = {
  items: QueueItem[];
  counts: Awaited<ReturnType<typeof countQueue>>;
  filter: QueueFilter;
  now: Date;
};

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

/** Shows all that an approval would publish, since several can be approved from here. */
function QueueRow({ item, filter, now }: { item: QueueItem } & Pick<QueueViewProps, 'filter' | 'now'>) {
  const { kind, post, reports, since, flags } = item;
  const edit = post.waiting?.edit;
  const kindName = say(`moderation:kind.${kind.type}`);
  return (
    <li class="card entry tall">
      {post.waiting && (
        <label class="check">
          <input
            type="checkbox"
            name="post"
            value={`${kind.type} ${post.id} ${post.waiting.revision}`}
            aria-label={say('office:queue.select', { title: post.title })}
          />
        </label>
      )}
      <div>
        <a class="title" href={postAddress(item, filter)}>
          {post.title}
        </a>
        <p class="row small">
          <span class="badge">{edit ? say('office:queue.edited', { kind: kindName }) : kindName}</span>
          {reports > 0 && <span class="badge danger">{say('office:queue.reports', { count: reports })}</span>}
          <FlagBadges flags={flags} />
          <span class="quiet">{say('office:queue.waiting', { duration: formatDuration(since, now) })}</span>
        </p>
        {edit ? (
          <ChangeTable before={post} after={edit} />
        ) : (
          <>
            <p class="quiet small">{factLine(post)}</p>
            <p class="prose">{post.text}</p>
            <PhotoGrid photos={post.photos} />
          </>
        )}
      </div>
    </li>
  );
}

export function QueueView({ items, counts, filter, now }: QueueViewProps) {
  const tabs: { label: string; show: QueueFilter; count: number }[] = [
    { label: say('office:queue.all'), show: undefined, count: sum(counts.map(({ count }) => count)) },
    {
      label: say('office:queue.reported'),
      show: 'reported',
      count: sum(counts.map(({ reported }) => reported)),
    },
    ...POST_KINDS.map(({ type }) => ({
      label: say(`moderation:kinds.${type}`),
      show: type,
      count: counts.find((row) => row.type === type)?.count ?? 0,
    })),
  ];
  const behind = (tabs.find(({ show }) => show === filter)?.count ?? 0) - items.length;
  const [first] = items;

  return (
    <>
      <nav class="pills" aria-label={say('office:queue.kinds')}>
        {tabs.map(({ label, show, count }) => (
          <a
            key={label}
            href={`/backoffice${filterQuery(show)}`}
            aria-current={show === filter ? 'true' : undefined}
          >
            {label} {count}
          </a>
        ))}
      </nav>
      {first ? (
        <OfficeForm action={`/backoffice/approve${filterQuery(filter)}`} class="stack">
          <div class="row spread">
            <p class="quiet">
              {say('office:queue.longestWait', {
                duration: formatDuration(Math.min(...counts.map(({ oldest }) => oldest.getTime())), now),
              })}
            </p>
            <a class="button" href={postAddress(first, filter)} aria-keyshortcuts="R">
              {say('office:queue.review')} <kbd aria-hidden>R</kbd>
            </a>
          </div>
          <ul class="entries">
            {items.map((item) => (
              <QueueRow key={item.id} item={item} filter={filter} now={now} />
            ))}
          </ul>
          {behind > 0 && <p class="quiet">{say('office:queue.behind', { count: behind })}</p>}
          {items.some(({ post }) => post.waiting) && (
            <div class="card dock row spread">
              <label class="check">
                <input type="checkbox" data-select-all /> {say('office:queue.selectAll')}
              </label>
              <button class="button plain">{say('office:queue.approveSelected')}</button>
            </div>
          )}
        </OfficeForm>
      ) : (
        <NothingHere>{say('office:queue.empty')}</NothingHere>
      )}
    </>
  );
}
