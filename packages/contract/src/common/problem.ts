import { z } from 'zod';
import { say } from '../texts/translator';

const fieldFaultSchema = z.object({ path: z.string(), message: z.string() });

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

/** One entry for each faulty field, with an unknown key reported as a field of its own. */
export function fieldFaultsOf(error: z.ZodError): FieldFault[] {
  return error.issues.flatMap((issue) =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.slice(0, 20).map((key) => ({
          path: [...issue.path, key].join('.'),
          message: say('faults:notAccepted', { name: key.slice(0, 60) }),
        }))
      : [{ path: issue.path.join('.'), message: issue.message }],
  );
}
