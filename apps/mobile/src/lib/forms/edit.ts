/** A form's values as typed, by their names. One that is missing is empty. */
export type Fields = Record<string, string>;

/** A form, and how it differs from the server's copy. */
export type Edit = {
  fields: Fields;
  /**
   * For each changed field, what the server may hold without anybody else having touched it: first the value that
   * was replaced, then each that was sent since, because a request may arrive although its answer does not.
   */
  replaced: Record<string, string[]>;
};

export type FieldChange = { name: string; from: string; to: string };

export const unchanged = (fields: Fields): Edit => ({ fields, replaced: {} });

export const changesOf = ({ fields, replaced }: Edit): FieldChange[] =>
  Object.entries(replaced).map(([name, [from = '']]) => ({ name, from, to: fields[name] ?? '' }));

export const changedFields = (edit: Edit): Fields =>
  Object.fromEntries(changesOf(edit).map(({ name, to }) => [name, to]));

export function withTyped(edit: Edit, typed: Fields): Edit {
  const replaced = { ...edit.replaced };
  for (const [name, value] of Object.entries(typed)) {
    const known = replaced[name] ?? [edit.fields[name] ?? ''];
    if (known.every((each) => each === value)) delete replaced[name];
    else replaced[name] = known;
  }
  return { fields: { ...edit.fields, ...typed }, replaced };
}

export const withSent = ({ fields, replaced }: Edit, sent = fields): Edit => ({
  fields,
  replaced: Object.fromEntries(
    Object.entries(replaced).map(([name, known]) => [name, [...new Set([...known, sent[name] ?? ''])]]),
  ),
});

/**
 * Lays the changed fields over the server's present copy, and says what somebody else has changed in it.
 * `asStored` gives a form as it would come back from the server, so that "1 200" and "1200" are one price.
 */
export function rebase(edit: Edit, theirs: Fields, asStored: (fields: Fields) => Fields) {
  const merged = { ...theirs, ...changedFields(edit) };
  const mine: Fields = {};
  const elsewhere: FieldChange[] = [];

  for (const name of Object.keys({ ...edit.fields, ...merged })) {
    const [typed = '', stored = '', known] = [edit.fields[name], theirs[name], edit.replaced[name]];
    const isStored = (value: string) =>
      value === stored || (asStored({ ...merged, [name]: value })[name] ?? '') === stored;
    if (isStored(typed)) continue;
    if (known) mine[name] = typed;
    if (!known?.some(isStored)) elsewhere.push({ name, from: known?.[0] ?? typed, to: stored });
  }
  return {
    edit: withTyped(unchanged(theirs), mine),
    elsewhere,
    /** Where both have changed one field. The form keeps what was typed here. */
    conflicts: elsewhere.filter(({ name }) => name in mine),
  };
}

/** The refusals which mean that the server's copy is not the one that the form was based on. */
export const isOutdated = ({ code }: { code: string }) =>
  ['stale-revision', 'idempotency-conflict', 'not-found'].includes(code);
