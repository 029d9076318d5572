import type { City } from '@city-guide/contract/common/city';
import type { TrailEntry } from '../modules/members/audit/trail';
import { readMailFailures } from '../modules/members/sign-in/mail-failures';
import { memberRows, type MemberRow } from '../modules/moderation/search';
import type { Context } from '../platform/context';
import { formatMoment } from '../platform/pages/facts';
import { richText } from '../platform/pages/rich-text';
import { notFound } from '../platform/problem';
import { say } from '../platform/texts';
import type { AuditAction } from '../schema/moderation';
import { PostMention } from './post-parts';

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
    [say('office:member.editsRejected')]: count('reject-edit'),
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
    post: type ? <PostMention type={type} id={id} title={subject} /> : '',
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
            {entry.moderatorName ??
              say(`office:audit.${entry.action === 'restore-ban' ? 'automatic' : 'unknownModerator'}`)}{' '}
            · {formatMoment(entry.at, city)}
          </p>
        </li>
      ))}
    </ul>
  );
}

/** Says whose password links could not be mailed. */
export async function mailFailureNotes(context: Context, memberId?: string) {
  return (await readMailFailures(context, memberId)).map(({ memberId: id, displayName, at, cause }) => (
    <p key={id} class="note warning">
      {richText('office:member.mailFailed', {
        member: <MemberLink id={id} name={displayName} />,
        time: formatMoment(at, context.settings.city),
        cause,
      })}
    </p>
  ));
}
