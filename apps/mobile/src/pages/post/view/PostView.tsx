import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { MembersOnly } from '@/components/MembersOnly';
import { Skeleton } from '@/components/Skeleton';
import { useCity } from '@/hooks/useCity';
import { useMember } from '@/hooks/useMember';
import { useSignedIn } from '@/hooks/useSignedIn';
import { useTurn } from '@/lib/member/turn';

import { PostGate } from '../components/PostGate';
import { PostNotice } from '../components/PostNotice';

export function PostView() {
  const { t } = useTranslation('post');
  const city = useCity();
  const signedIn = useSignedIn();
  const turn = useTurn();
  const banReason = useMember()?.banReason;

  if (signedIn && city && !banReason) return <PostGate key={turn} city={city} />;
  return (
    <PostNotice>
      <MembersOnly>
        {banReason ? <EmptyState icon="ban-outline" title={t('banned')} message={banReason} /> : <Skeleton />}
      </MembersOnly>
    </PostNotice>
  );
}
