import type { CommentTarget } from '@city-guide/contract/guide/kinds';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { FormError, FormText } from '@/components/FormFields';

import { useCommentForm } from '../business/useComments';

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
