import { z } from 'zod';
import { say } from '../texts/translator';
import type { Replacement } from './typed-number';

/** What would be accepted instead: new values by their paths, and the words for a button that sets them. */
const fixSchema = z.object({ label: z.string(), values: z.record(z.string(), z.string()) });

const fieldFaultSchema = z.object({ path: z.string(), message: z.string(), fix: fixSchema.optional() });

/** An RFC 9457 problem. `detail` is a sentence for the user, and `code` is for programs. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(fieldFaultSchema).optional(),
  /** The address of the thing that the problem is about, where the client may not know it. */
  instance: z.string().optional(),
});

export type FieldFault = z.input<typeof fieldFaultSchema>;
export type ProblemBody = z.input<typeof problemSchema>;

/** A field's own rule does not know its path, so its fix has just a `value`. */
function faultOf(issue: z.core.$ZodIssue): FieldFault {
  const fault = { path: issue.path.join('.'), message: issue.message };
  const fix: FieldFault['fix'] | Replacement = issue.code === 'custom' ? issue.params?.fix : undefined;
  if (!fix) return fault;
  return { ...fault, fix: 'values' in fix ? fix : { label: fix.label, values: { [fault.path]: fix.value } } };
}

/** One entry for each faulty field, with an unknown key reported as a field of its own. */
export function fieldFaultsOf(error: z.ZodError): FieldFault[] {
  return error.issues.flatMap((issue) =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.slice(0, 20).map((key) => ({
          path: [...issue.path, key].join('.'),
          message: say('faults:notAccepted', { name: key.slice(0, 60) }),
        }))
      : [faultOf(issue)],
  );
}
