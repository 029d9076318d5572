import { useTranslation } from 'react-i18next';

import type { Comments } from '@/hooks/discussion/discussion.types';
import { useSignedIn } from '@/hooks/useSignedIn';
import { useTurn } from '@/lib/member/turn';
import { askToSignIn } from '@/lib/session/prompt';

import { ActionButton } from '../ActionButton';
import { Card } from '../Card';
import { CommentBox } from './CommentBox';
import { Thread } from './Thread';

export function CommentSection({ comments, count }: { comments: Comments; count: number }) {
  const { t } = useTranslation('discussion');
  const isSignedIn = useSignedIn();
  const turn = useTurn();
  return (
    <Card title={t('comment.title', { count })}>
      {isSignedIn ? (
        <CommentBox key={turn} comments={comments} />
      ) : (
        <ActionButton small kind="secondary" label={t('comment.signIn')} onPress={() => askToSignIn()} />
      )}
      <Thread discussion={comments} emptyText={t(count > 0 ? 'comment.onlyBlocked' : 'comment.none')} />
    </Card>
  );
}
