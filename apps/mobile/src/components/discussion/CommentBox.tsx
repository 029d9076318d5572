import { useTranslation } from 'react-i18next';

import type { Comments } from '@/hooks/discussion/discussion.types';
import { useCommentForm, type CommentForm } from '@/hooks/discussion/useCommentForm';
import { useKeptForm } from '@/hooks/useKeptForm';

import { ActionButton } from '../ActionButton';
import { FormError, FormText } from '../FormFields';
import { NotLoaded } from '../Loadable';
import { Locked } from '../Locked';
import { Skeleton } from '../Skeleton';

function CommentFields({ opened }: { opened: CommentForm }) {
  const { t } = useTranslation('discussion');
  const { control, submit, isSending } = useKeptForm(opened);
  return (
    <Locked value={isSending}>
      <FormText multiline control={control} name="text" label={t('comment.text')} />
      <FormError control={control} />
      <ActionButton small label={t('comment.submit')} busy={isSending} onPress={submit} />
    </Locked>
  );
}

export function CommentBox({ comments }: { comments: Comments }) {
  const opening = useCommentForm(comments);
  if (opening.currentData) return <CommentFields opened={opening.currentData} />;
  return <NotLoaded query={opening} skeleton={<Skeleton rows={1} />} />;
}
