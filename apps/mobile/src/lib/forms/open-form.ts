import { nanoid } from '@reduxjs/toolkit';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { goneFailure, isOutage, toFailure } from '../failure';
import { i18n } from '../i18n';
import { watchTurn } from '../member/turn';
import { showToast } from '../toast';
import {
  changedFields,
  changesOf,
  isOutdated,
  rebase,
  unchanged,
  withSent,
  withTyped,
  type Edit,
  type FieldChange,
  type Fields,
} from './edit';
import { dropFormDraft, keepFormDraft, readFormDraft } from './form-drafts';

export type SavedPost = { id: string; revision?: number };

/** All that differs between the forms of comments, reviews, résumés and vacancies. */
export type FormSpec<Input, Post extends SavedPost> = {
  /** The name under which its unsent changes are kept. */
  slot: string;
  /** The slot of the form that changes a post. Without it, a post cannot be changed. */
  slotOf?: (post: Post) => string;
  /** Whether the server has a post for this form. Only one that is known to exist keeps it shut offline. */
  exists: 'no' | 'perhaps' | 'yes';
  id?: string;
  blank: Fields;
  schema: z.ZodType<Input, FieldValues>;
  /** What the schema reads, where that is more than the fields. */
  toInput?: (fields: Fields) => FieldValues;
  fieldsOf: (content: Input | Post) => Fields;
  /** Both reject with a `Failure`. */
  find: (by: { id: string } | { key: string }) => Promise<{ items: Post[] }>;
  send: (input: Input, key: string, saved?: Post) => Promise<Post>;
};

type Outcome<Post> =
  { post: Post } | { stopped: 'changed' | 'deleted' | 'posted'; elsewhere?: FieldChange[] };

/** Reads the server's copy, lays the device's unsent changes over it, and keeps what is typed from then on. */
export async function openForm<Input, Post extends SavedPost>(spec: FormSpec<Input, Post>) {
  const { slot, blank, schema, fieldsOf, toInput = (fields) => fields } = spec;
  const isSameTurn = watchTurn();
  const kept = readFormDraft(slot);
  let key = kept?.key ?? nanoid();
  let saved: Post | undefined;
  let edit: Edit = {
    fields: kept?.fields ?? {},
    // Release 0.1.0 stored a form's target among its fields.
    replaced: Object.fromEntries(Object.entries(kept?.replaced ?? {}).filter(([name]) => name in blank)),
  };

  const find = async (id?: string) => (await spec.find(id ? { id } : { key })).items[0];

  function keep(next: Edit) {
    edit = next;
    if (isSameTurn()) keepFormDraft(slot, edit, { key, revision: saved?.revision });
  }

  function asStored(fields: Fields) {
    const { data } = schema.safeParse(toInput(fields));
    return data ? fieldsOf(data) : fields;
  }

  function baseOn(post: Post) {
    const rebased = rebase(edit, fieldsOf(post), asStored);
    saved = post;
    keep(rebased.edit);
    return rebased;
  }

  /** From here on the form makes another post. */
  function startAnew(typed: Fields = {}) {
    key = nanoid();
    saved = undefined;
    keep(withTyped(unchanged(blank), typed));
  }

  async function submit(input: Input, mayRepeat = true): Promise<Outcome<Post>> {
    keep(withSent(edit));
    try {
      const post = await spec.send(input, key, saved);
      startAnew();
      return { post };
    } catch (error) {
      if (!mayRepeat || !isOutdated(toFailure(error))) throw error;
      const present = await find(saved?.id);
      if (!present && !saved) throw error;
      if (!present || !spec.slotOf) {
        startAnew(edit.fields);
        return { stopped: present ? 'posted' : 'deleted' };
      }
      const { elsewhere } = baseOn(present);
      // With nobody else's change in it, the server's copy is an earlier try of this form.
      return elsewhere.length > 0 ? { stopped: 'changed', elsewhere } : submit(input, false);
    }
  }

  function unlessOffline(error: unknown) {
    if (spec.exists === 'yes' || !isOutage(error)) throw error;
    return undefined;
  }

  const found = kept || spec.exists !== 'no' ? await find(spec.id).catch(unlessOffline) : undefined;
  if (spec.id && !found) {
    dropFormDraft(slot);
    throw goneFailure();
  }
  if (!found) edit = { ...edit, fields: { ...blank, ...changedFields(edit) } };
  const conflicts = found ? baseOn(found).conflicts : [];
  const home = found && spec.slotOf?.(found);
  // An earlier try arrived. What was typed since is a change to that post, and must not make this form overwrite it.
  if (found && home !== slot) {
    if (home && !readFormDraft(home)) keepFormDraft(home, edit, { key, revision: found.revision });
    startAnew(home ? {} : changedFields(edit));
    showToast(i18n.t('unsent.arrived'));
  }

  return {
    schema,
    toInput,
    start: {
      fields: edit.fields,
      restored: changesOf(edit),
      conflicts: saved ? conflicts : [],
      saved,
      isOnOlder: saved !== undefined && kept?.revision !== undefined && kept.revision !== saved.revision,
    },
    /** Returns all that now differs from the server's copy. */
    type(typed: Fields) {
      keep(withTyped(edit, typed));
      return changesOf(edit);
    },
    /** Returns the fields as they are without the changes. */
    discard() {
      if (saved) keep(unchanged(fieldsOf(saved)));
      else startAnew();
      return edit.fields;
    },
    fields: () => edit.fields,
    submit,
  };
}

export type OpenForm<Input, Post extends SavedPost> = Awaited<ReturnType<typeof openForm<Input, Post>>>;
