import { readReportsAgainst, type ReportRow } from '../modules/moderation/reports';
import type { Context } from '../platform/context';
import { formatMoment } from '../platform/pages/facts';
import { richText } from '../platform/pages/rich-text';
import { say } from '../platform/texts';
import { OfficeForm, Panel } from './layout';
import { MemberLink } from './member-parts';
import { PostMention } from './post-parts';
import { KeyHint } from './verdict-forms';

const Complaint = ({ report: { reason, reporterId, displayName, note } }: { report: ReportRow }) => (
  <>
    <span class="badge danger">
      {say(reason === 'spam' ? 'office:verdict.spam' : `posts:reportReason.${reason}`)}
    </span>{' '}
    <MemberLink id={reporterId} name={displayName} />
    {note && <p class="prose">{note}</p>}
  </>
);

/** A post's open reports. Dismissing closes only these, and none that arrive meanwhile. */
export function ReportsPanel({ reports }: { reports: ReportRow[] }) {
  return (
    <Panel title={say('office:verdict.reports')}>
      <ul class="lines">
        {reports.map((report) => (
          <li key={report.id}>
            <Complaint report={report} />
          </li>
        ))}
      </ul>
      <OfficeForm class="stack">
        <input type="hidden" name="lastReport" value={reports.at(-1)?.id} />
        <button class="button plain" name="action" value="dismiss" aria-keyshortcuts="D">
          {say('office:verdict.dismiss')} <KeyHint>D</KeyHint>
        </button>
      </OfficeForm>
    </Panel>
  );
}

/** What was reported of a member, whether or not the posts still exist. `shown` are on the page already. */
export async function reportRecord({ db, settings }: Context, memberId: string, shown: ReportRow[] = []) {
  const reports = (await readReportsAgainst(db, memberId)).filter(
    ({ id }) => !shown.some((each) => each.id === id),
  );
  if (reports.length === 0) return null;
  return (
    <Panel title={say('office:member.reports')}>
      <ul class="lines">
        {reports.map((report) => {
          const { id, targetType, targetId, subject, createdAt, closedAt, isPostDeleted } = report;
          return (
            <li key={id}>
              <Complaint report={report} />
              <p class="quiet small">
                {richText(
                  `office:member.report.${closedAt ? 'closed' : isPostDeleted ? 'deleted' : 'open'}`,
                  {
                    post: (
                      <PostMention type={targetType} id={isPostDeleted ? null : targetId} title={subject} />
                    ),
                    time: formatMoment(createdAt, settings.city),
                  },
                )}
              </p>
            </li>
          );
        })}
      </ul>
    </Panel>
  );
}
