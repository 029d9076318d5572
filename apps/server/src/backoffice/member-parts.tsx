import type { City } from '@city-guide/contract/common/city';
import type { TrailEntry } from '../modules/members/audit/trail';
import { memberRows, type MemberRow } from '../modules/moderation/search';
import type { Context } from '../platform/context';
import { formatMoment } from '../platform/pages/facts';
import { richText } from '../platform/pages/rich-text';
import { notFound } from '../platform/problem';
import { say } from '../platform/texts';
import type { AuditAction } from '../schema/moderation';
import { postAddress } from './post-parts';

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
    [say('office:member.joined')]: createdAt.toLocaleDateString(city.locale, {
      timeZone: city.timeZone,
      dateStyle: 'medium',
    }),
    [say('office:member.approved')]: count('approve'),
    [say('office:member.rejected')]: count('reject'),
    [say('office:member.takenDown')]: count('take-down'),
  };
}

export const MemberLink = ({ id, name }: { id: string | null; name: string | null }) =>
  id ? <a href={memberAddress(id)}>{name}</a> : <>{say('office:audit.deletedMember')}</>;

export const MemberBadges = ({ member }: { member: MemberRow }) => (
  <>
    {member.isModerator && <span class="badge success">{say('office:member.moderator')}</span>}
    {member.isEmployer && <span class="badge">{say('office:member.employer')}</span>}
    {member.bannedAt && <span class="badge danger">{say('office:member.banned')}</span>}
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

const trailSentence = ({
  action,
  targetType: type,
  targetId: id,
  subject,
  memberId,
  memberName,
}: TrailEntry) =>
  richText(`office:audit.entry.${action}`, {
    post: type && id ? <a href={postAddress({ type, id })}>{subject}</a> : say('office:audit.deletedPost'),
    subject: subject ?? '',
    member: <MemberLink id={memberId} name={memberName} />,
  });

export function TrailLines({ entries, city }: { entries: TrailEntry[]; city: City }) {
  if (entries.length === 0) return null;
  return (
    <ul class="lines">
      {entries.map((entry) => (
        <li key={entry.id}>
          <p>{trailSentence(entry)}</p>
          {entry.detail && <p class="prose small">{entry.detail}</p>}
          <p class="quiet small">
            {entry.moderatorName ?? say('office:audit.unknownModerator')} · {formatMoment(entry.at, city)}
          </p>
        </li>
      ))}
    </ul>
  );
}
