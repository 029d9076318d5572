import type { ReportReason } from '@city-guide/contract/members/report-reasons';
import type { ComponentChildren } from 'preact';
import type { PresetReason } from '../modules/members/posts/post-kind';
import type { readOpenReports } from '../modules/moderation/queue';
import { LabelledInput } from '../platform/pages/forms';
import { say } from '../platform/texts';
import { OfficeForm, Panel } from './layout';
import { MemberLink } from './member-parts';

const reportReasonName = (reason: ReportReason) =>
  say(reason === 'spam' ? 'office:verdict.spam' : `posts:reportReason.${reason}`);

const TAKE_DOWN_REASONS: PresetReason[] = ['scam', 'notAllowed', 'abusive', 'spam', 'misleading'];

export const KeyHint = ({ children }: { children: ComponentChildren }) => <kbd aria-hidden>{children}</kbd>;

type ReasonsProps = { legend: string; reasons: PresetReason[]; noteName: string; hasKeys: boolean };

/** One press gives a preset reason, with the note after it. */
function Reasons({ legend, reasons, noteName, hasKeys }: ReasonsProps) {
  const sentences = reasons.map((reason) => say(`moderation:reason.${reason}`));
  return (
    <>
      <LabelledInput
        name={noteName}
        label={say('office:verdict.note')}
        hint={say('office:verdict.noteHint')}
        rows={2}
      />
      <fieldset>
        <legend>{legend}</legend>
        <div class="choices">
          {sentences.map((reason, index) => (
            <button
              key={reason}
              class="button plain"
              name="preset"
              value={reason}
              aria-keyshortcuts={hasKeys ? String(index + 1) : undefined}
            >
              {reason} {hasKeys && <KeyHint>{index + 1}</KeyHint>}
            </button>
          ))}
        </div>
      </fieldset>
    </>
  );
}

export function ReviewPanel({ revision, reasons }: { revision: number; reasons: PresetReason[] }) {
  return (
    <Panel title={say('office:verdict.title')}>
      <OfficeForm class="approval">
        <input type="hidden" name="revision" value={revision} />
        <a class="button plain" href="#reject">
          {say('office:verdict.reject')}
        </a>
        <button class="button" name="action" value="approve" aria-keyshortcuts="A">
          {say('office:verdict.approve')} <KeyHint>A</KeyHint>
        </button>
      </OfficeForm>
      <OfficeForm id="reject" class="stack">
        <input type="hidden" name="action" value="reject" />
        <input type="hidden" name="revision" value={revision} />
        <Reasons legend={say('office:verdict.rejectBecause')} reasons={reasons} noteName="note" hasKeys />
        <button class="button danger">{say('office:verdict.rejectWithNote')}</button>
      </OfficeForm>
    </Panel>
  );
}

export function TakeDownPanel({ hasKeys }: { hasKeys: boolean }) {
  return (
    <Panel title={say('office:verdict.takeDown')}>
      <OfficeForm class="stack">
        <input type="hidden" name="action" value="take-down" />
        <Reasons
          legend={say('office:verdict.takeDownBecause')}
          reasons={TAKE_DOWN_REASONS}
          noteName="takeDownNote"
          hasKeys={hasKeys}
        />
        <button class="button danger">{say('office:verdict.takeDownWithNote')}</button>
      </OfficeForm>
    </Panel>
  );
}

export function ReportsPanel({ reports }: { reports: Awaited<ReturnType<typeof readOpenReports>> }) {
  return (
    <Panel title={say('office:verdict.reports')}>
      <ul class="lines">
        {reports.map(({ reporterId, displayName, reason, note }) => (
          <li key={reporterId}>
            <span class="badge danger">{reportReasonName(reason)}</span>{' '}
            <MemberLink id={reporterId} name={displayName} />
            {note && <p class="prose">{note}</p>}
          </li>
        ))}
      </ul>
      <OfficeForm class="stack">
        <button class="button plain" name="action" value="dismiss" aria-keyshortcuts="D">
          {say('office:verdict.dismiss')} <KeyHint>D</KeyHint>
        </button>
      </OfficeForm>
    </Panel>
  );
}
