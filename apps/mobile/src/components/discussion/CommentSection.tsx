import type { CommentTarget } from '@city-guide/contract/guide/kinds';
import { useTranslation } from 'react-i18next';

import { useComments } from '@/hooks/discussion/useComments';
import { useSignedIn } from '@/hooks/useMember';
import { askToSignIn } from '@/lib/session/prompt';

import { ActionButton } from '../ActionButton';
import { Card } from '../Card';
import { CommentBox } from './CommentBox';
import { Thread } from './Thread';

export function CommentSection({ target, count }: { target: CommentTarget; count: number }) {
  const { t } = useTranslation('discussion');
  const isSignedIn = useSignedIn();
  return (
    <Card title={t('comment.title', { count })}>
      {isSignedIn ? (
        <CommentBox target={target} />
      ) : (
        <ActionButton small kind="secondary" label={t('comment.signIn')} onPress={() => askToSignIn()} />
      )}
      <Thread query={useComments(target)} emptyText={t('comment.none')} />
    </Card>
  );
}
