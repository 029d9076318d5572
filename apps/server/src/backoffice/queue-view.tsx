import { kindOf, POST_KINDS } from '../modules/moderation/kinds';
import {
  isClean,
  MOST_SORTED,
  type QueueFilter,
  type QueueItem,
  type QueueSurvey,
} from '../modules/moderation/queue';
import { formatDuration } from '../platform/pages/facts';
import { LabelledInput, LabelledSelect, useWasSent } from '../platform/pages/forms';
import { say } from '../platform/texts';
import { NothingHere, OfficeForm } from './layout';
import { ChangeTable, factLine, filterQuery, FlagBadges, PhotoGrid, postAddress } from './post-parts';

/** `isRejecting` keeps a refused rejection's fields in view. */
type QueueViewProps = QueueSurvey & { filter: QueueFilter; now: Date; isRejecting: boolean };

/** Shows all that an approval would publish, since several can be approved from here. */
function QueueRow({ item, filter, now }: { item: QueueItem } & Pick<QueueViewProps, 'filter' | 'now'>) {
  const { type, post, reports, since, flags } = item;
  const edit = post.waiting?.edit;
  const kindName = say(`moderation:kind.${type}`);
  const choice = `${type} ${post.id} ${post.revision}`;
  const wasTicked = useWasSent('post', choice);
  return (
    <li class="card entry tall">
      {post.waiting && (
        <label class="check">
          <input
            type="checkbox"
            name="post"
            value={choice}
            checked={wasTicked}
            data-clean={isClean(item) || undefined}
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
          <ChangeTable {...edit} />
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

/** Decides the ticked posts. */
function Dock({ items, filter, isRejecting }: Pick<QueueViewProps, 'items' | 'filter' | 'isRejecting'>) {
  const waiting = items.filter(({ post }) => post.waiting);
  if (waiting.length === 0) return null;
  const reasons = waiting
    .flatMap(({ type }) => kindOf(type).review?.reasons ?? [])
    .map((reason) => say(`moderation:reason.${reason}`));
  return (
    <div class="card dock">
      <div class="row spread">
        {waiting.some(isClean) && (
          <label class="check">
            <input type="checkbox" data-select-all /> {say('office:queue.selectAll')}
          </label>
        )}
        <button class="button plain">{say('office:queue.approveSelected')}</button>
      </div>
      <details open={isRejecting}>
        <summary>{say('office:verdict.reject')}</summary>
        <div class="stack">
          <LabelledSelect
            name="preset"
            label={say('office:queue.reason')}
            options={{
              '': say('office:verdict.choose'),
              ...Object.fromEntries(reasons.map((reason) => [reason, reason])),
            }}
          />
          <LabelledInput name="note" label={say('office:queue.note')} rows={2} />
          <button class="button danger" formaction={`/backoffice/reject${filterQuery(filter)}`}>
            {say('office:queue.rejectSelected')}
          </button>
        </div>
      </details>
    </div>
  );
}

export function QueueView({ items, countOf, oldest, filter, now, isRejecting }: QueueViewProps) {
  const tabs = [
    ...([undefined, 'reported', 'flagged', 'clean'] as const).map((show) => ({
      show,
      label: say(`office:queue.${show ?? 'all'}`),
    })),
    ...POST_KINDS.map(({ type }) => ({ show: type, label: say(`moderation:kinds.${type}`) })),
  ];
  const behind = countOf(filter) - items.length;
  const [first] = items;

  return (
    <>
      <nav class="pills" aria-label={say('office:queue.kinds')}>
        {tabs.map(({ label, show }) => (
          <a
            key={label}
            href={`/backoffice${filterQuery(show)}`}
            aria-current={show === filter ? 'true' : undefined}
          >
            {label} {countOf(show)}
          </a>
        ))}
      </nav>
      {countOf(undefined) > MOST_SORTED && (
        <p class="quiet small">{say('office:queue.partlySorted', { count: MOST_SORTED })}</p>
      )}
      {first ? (
        <OfficeForm action={`/backoffice/approve${filterQuery(filter)}`} class="stack">
          <div class="row spread">
            <p class="quiet">
              {say('office:queue.longestWait', {
                duration: formatDuration(oldest, now),
              })}
            </p>
            <a class="button" href={postAddress(first, filter)} aria-keyshortcuts="R">
              {say('office:queue.review')} <kbd aria-hidden>R</kbd>
            </a>
          </div>
          {items.some((item) => item.post.waiting && !isClean(item)) && (
            <p class="quiet small">{say('office:queue.tickByHand')}</p>
          )}
          <ul class="entries">
            {items.map((item) => (
              <QueueRow key={item.id} item={item} filter={filter} now={now} />
            ))}
          </ul>
          {behind > 0 && <p class="quiet">{say('office:queue.behind', { count: behind })}</p>}
          <Dock items={items} filter={filter} isRejecting={isRejecting} />
        </OfficeForm>
      ) : (
        <NothingHere>{say('office:queue.empty')}</NothingHere>
      )}
    </>
  );
}
