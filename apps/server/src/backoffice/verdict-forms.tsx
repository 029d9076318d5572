import type { ReportReason } from '@city-guide/contract/members/report-reasons';
import type { ComponentChildren } from 'preact';
import type { readOpenReports } from '../modules/moderation/queue';
import { LabelledInput } from '../platform/pages/forms';
import { OfficeForm, Panel } from './layout';
import { MemberLink } from './member-parts';

const REPORT_REASONS: Record<ReportReason, string> = {
  scam: 'Scam',
  prohibited: 'Prohibited',
  offensive: 'Offensive',
  spam: 'Spam',
  misleading: 'Misleading',
  other: 'Something else',
};

const TAKE_DOWN_REASONS = [
  'It looks like a scam.',
  'This is not allowed here.',
  'It is abusive or offensive.',
  'It is spam.',
  'It is misleading.',
];

export const KeyHint = ({ children }: { children: ComponentChildren }) => <kbd aria-hidden>{children}</kbd>;

type ReasonsProps = { legend: string; reasons: string[]; noteName: string; hasKeys: boolean };

/** One press gives a preset reason, with the note after it. */
function Reasons({ legend, reasons, noteName, hasKeys }: ReasonsProps) {
  return (
    <>
      <LabelledInput
        name={noteName}
        label="Note to the author"
        hint="Optional. It is added to the reason that you press below."
        rows={2}
      />
      <fieldset>
        <legend>{legend}</legend>
        <div class="choices">
          {reasons.map((reason, index) => (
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

export function ReviewPanel({ revision, reasons }: { revision: number; reasons: string[] }) {
  return (
    <Panel title="Decision">
      <OfficeForm class="approval">
        <input type="hidden" name="revision" value={revision} />
        <a class="button plain" href="#reject">
          Reject…
        </a>
        <button class="button" name="action" value="approve" aria-keyshortcuts="A">
          Approve <KeyHint>A</KeyHint>
        </button>
      </OfficeForm>
      <OfficeForm id="reject" class="stack">
        <input type="hidden" name="action" value="reject" />
        <input type="hidden" name="revision" value={revision} />
        <Reasons legend="Or reject, because" reasons={reasons} noteName="note" hasKeys />
        <button class="button danger">Reject with the note alone</button>
      </OfficeForm>
    </Panel>
  );
}

export function TakeDownPanel({ hasKeys }: { hasKeys: boolean }) {
  return (
    <Panel title="Take down">
      <OfficeForm class="stack">
        <input type="hidden" name="action" value="take-down" />
        <Reasons legend="Because" reasons={TAKE_DOWN_REASONS} noteName="takeDownNote" hasKeys={hasKeys} />
        <button class="button danger">Take down with the note alone</button>
      </OfficeForm>
    </Panel>
  );
}

export function ReportsPanel({ reports }: { reports: Awaited<ReturnType<typeof readOpenReports>> }) {
  return (
    <Panel title="Reports">
      <ul class="lines">
        {reports.map(({ reporterId, displayName, reason, note }) => (
          <li key={reporterId}>
            <span class="badge danger">{REPORT_REASONS[reason]}</span>{' '}
            <MemberLink id={reporterId} name={displayName} />
            {note && <p class="prose">{note}</p>}
          </li>
        ))}
      </ul>
      <OfficeForm class="stack">
        <button class="button plain" name="action" value="dismiss" aria-keyshortcuts="D">
          Dismiss the reports <KeyHint>D</KeyHint>
        </button>
      </OfficeForm>
    </Panel>
  );
}
