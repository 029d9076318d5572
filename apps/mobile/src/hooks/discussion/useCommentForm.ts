import type { CommentInput } from '@city-guide/contract/guide/comments';
import { useForm } from 'react-hook-form';

import { readFormDraft, useFormDraft } from '@/lib/forms/form-drafts';
import { showServerErrors } from '@/lib/forms/form-errors';
import { useRules } from '@/lib/rules';

import type { Comments } from './discussion.types';

export function useCommentForm({ target, add }: Comments) {
  const { commentInputSchema, zodResolver } = useRules();
  const key = `comment ${target.targetType} ${target.targetId}`;
  const form = useForm({
    resolver: zodResolver(commentInputSchema),
    defaultValues: { ...target, text: readFormDraft<CommentInput>(key)?.text ?? '' },
  });
  const dropDraft = useFormDraft(key, form.subscribe);

  const submit = form.handleSubmit(async (comment) => {
    const { error } = await add(comment);
    if (error) return showServerErrors(form, error);
    form.reset({ ...target, text: '' });
    dropDraft();
  });
  return { control: form.control, submit };
}
