import type { ComponentChildren } from 'preact';
import type { PresetReason } from '../modules/members/posts/post-kind';
import { LabelledInput, LabelledSelect } from '../platform/pages/forms';
import { say } from '../platform/texts';
import { OfficeForm, Panel } from './layout';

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

type ReviewProps = { revision: number; reasons: PresetReason[]; otherPlaces?: Record<string, string> };

export function ReviewPanel({ revision, reasons, otherPlaces = {} }: ReviewProps) {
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
      {Object.keys(otherPlaces).length > 0 && (
        <OfficeForm class="stack">
          <input type="hidden" name="revision" value={revision} />
          <LabelledSelect
            name="moveTo"
            label={say('office:verdict.moveTo')}
            options={{ '': say('office:verdict.choose'), ...otherPlaces }}
            required
          />
          <button class="button plain" name="action" value="approve">
            {say('office:verdict.move')}
          </button>
        </OfficeForm>
      )}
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
