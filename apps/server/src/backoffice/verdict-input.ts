import { blankable, textField } from '@city-guide/contract/common/fields';
import { z } from 'zod';
import type { Verdict } from '../modules/moderation/verdicts';
import { invalid, parseOrRefuse } from '../platform/problem';
import { say } from '../platform/texts';

const noteField = blankable(textField({ max: 800, multiline: true }));
const reasonSchema = z.object({
  preset: blankable(textField({ max: 199 })),
  note: noteField,
  takeDownNote: noteField,
});

const verdictSchema = z.object({
  action: z.enum(['approve', 'reject', 'take-down', 'dismiss']),
  revision: z.coerce.number().int().default(0),
  moveTo: blankable(textField({ max: 100 })),
  lastReport: z.coerce.number().int().optional(),
});

/** The preset reason, with the note in the field `path` after it. One of them must be given. */
export function readReason(body: unknown, path: 'note' | 'takeDownNote'): string {
  const form = parseOrRefuse(reasonSchema, body);
  const reason = [form.preset, form[path]].filter(Boolean).join(' ');
  if (!reason)
    throw invalid([{ path, message: say('office:verdict.noReason') }], say('office:verdict.needsReason'));
  return reason;
}

export function readVerdict(body: unknown): Verdict {
  const { action, revision, moveTo, lastReport } = parseOrRefuse(verdictSchema, body);
  if (action === 'approve') return { action, revision, moveTo };
  if (action === 'dismiss') return { action, lastReport };
  return { action, revision, reason: readReason(body, action === 'reject' ? 'note' : 'takeDownNote') };
}
