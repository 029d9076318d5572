import type { CommentTarget } from '@city-guide/contract/guide/kinds';
import { useTranslation } from 'react-i18next';

import { useCommentForm } from '@/hooks/discussion/useComments';

import { ActionButton } from '../ActionButton';
import { FormError, FormText } from '../FormFields';

export function CommentBox({ target }: { target: CommentTarget }) {
  const { t } = useTranslation('discussion');
  const { control, submit, isSending } = useCommentForm(target);
  return (
    <>
      <FormText multiline control={control} name="text" label={t('comment.text')} />
      <FormError control={control} />
      <ActionButton small label={t('comment.submit')} busy={isSending} onPress={submit} />
    </>
  );
}
