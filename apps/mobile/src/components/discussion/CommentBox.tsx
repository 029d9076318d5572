import { useTranslation } from 'react-i18next';

import type { Comments } from '@/hooks/discussion/discussion.types';
import { useCommentForm } from '@/hooks/discussion/useCommentForm';

import { ActionButton } from '../ActionButton';
import { FormError, FormText } from '../FormFields';

export function CommentBox({ comments }: { comments: Comments }) {
  const { t } = useTranslation('discussion');
  const { control, submit } = useCommentForm(comments);
  return (
    <>
      <FormText multiline control={control} name="text" label={t('comment.text')} />
      <FormError control={control} />
      <ActionButton small label={t('comment.submit')} busy={comments.isAdding} onPress={submit} />
    </>
  );
}
