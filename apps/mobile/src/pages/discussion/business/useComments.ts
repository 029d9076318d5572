import type { CommentTarget } from '@city-guide/contract/guide/kinds';
import { useForm } from 'react-hook-form';

import { showServerErrors } from '@/lib/form-errors';
import { useRules } from '@/lib/rules';

import { useAddCommentMutation, useCommentThreadInfiniteQuery } from '../services/comments';
import { readDraft, useDraftKeeping } from './drafts';

export const useComments = (target: CommentTarget) => useCommentThreadInfiniteQuery(target);

export function useCommentForm(target: CommentTarget) {
  const { commentInputSchema, zodResolver } = useRules();
  const key = `comment ${target.targetType} ${target.targetId}`;
  const [addComment, { isLoading }] = useAddCommentMutation();
  const form = useForm({
    resolver: zodResolver(commentInputSchema),
    defaultValues: { ...target, text: readDraft(key)?.text ?? '' },
  });
  const dropDraft = useDraftKeeping(key, form.subscribe);

  const submit = form.handleSubmit(async (comment) => {
    const { error } = await addComment(comment);
    if (error) return showServerErrors(form, error);
    form.reset({ ...target, text: '' });
    dropDraft();
  });
  return { control: form.control, submit, isSending: isLoading };
}
