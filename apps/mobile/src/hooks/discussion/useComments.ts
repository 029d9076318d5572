import type { CommentInput } from '@city-guide/contract/guide/comments';
import type { CommentTarget } from '@city-guide/contract/guide/kinds';
import { useForm } from 'react-hook-form';

import { useAddCommentMutation, useCommentThreadInfiniteQuery } from '@/lib/discussion/comments.service';
import { readFormDraft, useFormDraft } from '@/lib/forms/form-drafts';
import { showServerErrors } from '@/lib/forms/form-errors';
import { useRules } from '@/lib/rules';

export const useComments = (target: CommentTarget) => useCommentThreadInfiniteQuery(target);

export function useCommentForm(target: CommentTarget) {
  const { commentInputSchema, zodResolver } = useRules();
  const key = `comment ${target.targetType} ${target.targetId}`;
  const [addComment, { isLoading }] = useAddCommentMutation();
  const form = useForm({
    resolver: zodResolver(commentInputSchema),
    defaultValues: { ...target, text: readFormDraft<CommentInput>(key)?.text ?? '' },
  });
  const dropDraft = useFormDraft(key, form.subscribe);

  const submit = form.handleSubmit(async (comment) => {
    const { error } = await addComment(comment);
    if (error) return showServerErrors(form, error);
    form.reset({ ...target, text: '' });
    dropDraft();
  });
  return { control: form.control, submit, isSending: isLoading };
}
