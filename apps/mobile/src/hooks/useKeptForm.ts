import { useEffect, useState } from 'react';
import { useForm, useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showServerErrors } from '@/lib/forms/form-errors';
import type { OpenForm, SavedPost } from '@/lib/forms/open-form';
import { offerUndo } from '@/lib/member/undo';
import { useRules } from '@/lib/rules';
import { singleFlight } from '@/lib/single-flight';

import { useIsMounted } from './useIsMounted';

/** Binds the fields on screen to a form that `openForm` has opened. Without `onSaved` it is emptied for the next post. */
export function useKeptForm<Input, Post extends SavedPost>(
  opened: OpenForm<Input, Post>,
  onSaved?: (post: Post) => void,
) {
  const { t } = useTranslation();
  const { zodResolver } = useRules();
  const isMounted = useIsMounted();
  const { start, schema, toInput } = opened;
  const [restored, setRestored] = useState(start.restored);
  const [elsewhere, setElsewhere] = useState(start.conflicts);
  const form = useForm<FieldValues, unknown, Input>({
    defaultValues: start.fields,
    resolver: (fields, ...rest) => zodResolver(schema)(toInput(fields), ...rest),
  });
  const { isSubmitting } = useFormState({ control: form.control });
  // `isSubmitting` changes only with the next render, which a second press can beat.
  const [once] = useState(() => singleFlight((work: () => Promise<void>) => work()));

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (!name) return;
          const changes = opened.type(values);
          setRestored((listed) =>
            changes.filter((change) => listed.some((each) => each.name === change.name)),
          );
        },
      }),
    [form, opened],
  );

  async function send(input: Input) {
    const outcome = await opened.submit(input);
    if (!isMounted()) return;
    if ('post' in outcome && onSaved) return onSaved(outcome.post);
    form.reset(opened.fields());
    if ('post' in outcome) return;
    setRestored([]);
    setElsewhere(outcome.elsewhere ?? []);
    form.setError('root.server', { message: t(`unsent.${outcome.stopped}`) });
  }

  function discard() {
    const typed = opened.fields();
    form.reset(opened.discard());
    setRestored([]);
    setElsewhere([]);
    offerUndo(t('unsent.discarded'), () => {
      setRestored(opened.type(typed));
      form.reset(typed);
    });
  }

  return {
    control: form.control,
    isSending: isSubmitting,
    submit: () =>
      once(form.handleSubmit((input) => send(input).catch((error) => showServerErrors(form, error)))),
    unsent: {
      restored,
      elsewhere,
      isEdit: start.saved !== undefined,
      isOnOlder: start.isOnOlder,
      onDiscard: discard,
    },
  };
}
