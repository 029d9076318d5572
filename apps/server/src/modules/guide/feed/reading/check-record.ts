import { fieldFaultsOf } from '@city-guide/contract/common/problem';
import { feedRecordSchemas, type FeedRecord, type FeedSection } from '@city-guide/contract/guide/feed';
import type { z } from 'zod';
import { RecordFault } from './limits';
import type { Surroundings } from './sections';

const MAX_FAULTS = 5;

const schemas: { [Section in FeedSection]: z.ZodType<FeedRecord<Section>> } = feedRecordSchemas;

/** What is sound in a faulty field: the good items of a list, as many as it may hold, or else nothing. */
function soundPart(field: string, value: unknown, issues: z.core.$ZodIssue[]) {
  // Without its text a story would blank its stored version, so the fault stands.
  if (field === 'body') return value;
  // Some of a place's hours would show it as closed when it is open.
  if (field === 'hours' || !Array.isArray(value)) return undefined;
  const faulty = new Set(issues.map(({ path }) => path[1]));
  const [most] = issues.flatMap((issue) =>
    issue.code === 'too_big' && issue.path.length === 1 ? Number(issue.maximum) : [],
  );
  return value.filter((_, index) => !faulty.has(index)).slice(0, most);
}

/** A record without its faulty optional fields, each of which is reported. Any other fault is thrown. */
export function checkRecord<Section extends FeedSection>(
  section: Section,
  value: unknown,
  drop: Surroundings['drop'],
): FeedRecord<Section> {
  if (value instanceof RecordFault) throw value;
  const { data, error } = schemas[section].safeParse(value);
  if (!error) return data;

  const mended: Record<string, unknown> =
    typeof value === 'object' && !Array.isArray(value) ? { ...value } : {};
  for (const field of new Set(error.issues.map(({ path }) => String(path[0])))) {
    const issues = error.issues.filter(({ path }) => path[0] === field);
    mended[field] = soundPart(field, mended[field], issues);
  }
  const retry = schemas[section].safeParse(mended);
  const faults = fieldFaultsOf(error).slice(0, MAX_FAULTS);
  if (retry.error)
    throw new RecordFault(
      faults.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join('; '),
    );
  for (const { path, message } of faults) drop(path, message);
  return retry.data;
}
