import type { City } from '@city-guide/contract/common/city';
import type { TrailEntry } from '../modules/members/audit/trail';
import { memberRows, type MemberRow } from '../modules/moderation/search';
import type { Context } from '../platform/context';
import { formatMoment } from '../platform/pages/facts';
import { notFound } from '../platform/problem';
import type { AuditAction } from '../schema/moderation';
import { postAddress } from './post-parts';

const ACTIONS: Record<AuditAction, string> = {
  approve: 'Approved',
  reject: 'Rejected',
  'take-down': 'Took down',
  dismiss: 'Dismissed the reports on',
  ban: 'Banned',
  unban: 'Lifted the ban on',
  'add-moderator': 'Made a moderator of',
  'remove-moderator': 'Removed as a moderator',
  'reset-link': 'Issued a password link for',
  'word-list': 'Changed the word list',
};

export const actionText = (action: AuditAction) => ACTIONS[action];

export const memberAddress = (id: string) => `/backoffice/members/${encodeURIComponent(id)}`;

export const findMember = (context: Context, id: string) =>
  memberRows(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));

/** How a member has fared with the moderators so far. */
export async function recordOf({ db, settings: { city } }: Context, { id, createdAt }: MemberRow) {
  const counts = await db
    .selectFrom('auditTrail')
    .select(({ fn }) => ['action', fn.countAll<number>().as('count')])
    .where('memberId', '=', id)
    .groupBy('action')
    .execute();
  const count = (action: AuditAction) => String(counts.find((row) => row.action === action)?.count ?? 0);
  return {
    Joined: createdAt.toLocaleDateString(city.locale, { timeZone: city.timeZone, dateStyle: 'medium' }),
    Approved: count('approve'),
    Rejected: count('reject'),
    'Taken down': count('take-down'),
  };
}

export const MemberLink = ({ id, name }: { id: string | null; name: string | null }) =>
  id ? <a href={memberAddress(id)}>{name}</a> : <>a deleted account</>;

export const MemberBadges = ({ member }: { member: MemberRow }) => (
  <>
    {member.isModerator && <span class="badge success">Moderator</span>}
    {member.isEmployer && <span class="badge">Employer</span>}
    {member.bannedAt && <span class="badge danger">Banned</span>}
  </>
);

export function MemberRows({ members }: { members: MemberRow[] }) {
  return (
    <ul class="entries">
      {members.map((member) => (
        <li key={member.id} class="card entry">
          <div>
            <a class="title" href={memberAddress(member.id)}>
              {member.displayName}
            </a>
            <p class="quiet small">{member.email}</p>
          </div>
          <MemberBadges member={member} />
        </li>
      ))}
    </ul>
  );
}

function TrailSubject({ action, targetType: type, targetId: id, subject, memberId, memberName }: TrailEntry) {
  if (action === 'word-list') return null;
  const member = <MemberLink id={memberId} name={memberName} />;
  if (!type) return member;
  return (
    <>
      {id ? <a href={postAddress({ type, id })}>{subject}</a> : 'a post'} by {member}
    </>
  );
}

export function TrailLines({ entries, city }: { entries: TrailEntry[]; city: City }) {
  if (entries.length === 0) return null;
  return (
    <ul class="lines">
      {entries.map((entry) => (
        <li key={entry.id}>
          <p>
            {ACTIONS[entry.action]} <TrailSubject {...entry} />
          </p>
          {entry.detail && <p class="prose small">{entry.detail}</p>}
          <p class="quiet small">
            {entry.moderatorName ?? 'The back-office key, or a deleted account'} ·{' '}
            {formatMoment(entry.at, city)}
          </p>
        </li>
      ))}
    </ul>
  );
}
