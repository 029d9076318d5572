import { useTranslation } from 'react-i18next';

import { PostingArea } from '@/components/jobs/PostingArea';
import { MembersOnly } from '@/components/MembersOnly';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { pageItems } from '@/lib/api/paging';

import { useOwnPosts } from '../business/useOwnPosts';
import { OwnPostCard } from '../components/OwnPostCard';

export function MyPostsView() {
  const { t } = useTranslation('jobs');
  const { kinds, kind, setKind, query } = useOwnPosts();
  const tabs = kinds.map((value) => ({ value, label: t(`${value}.plural`) }));
  return (
    <Screen
      back="/more"
      title={t('mine.title')}
      toolbar={<Segments options={tabs} value={kind} onChange={setKind} />}
    >
      <MembersOnly>
        <PostingArea kind={kind}>
          <QueryList
            query={query}
            items={(data) => pageItems(data)}
            renderItem={(post) => <OwnPostCard key={post.id} kind={kind} post={post} />}
            empty={{ icon: 'document-text-outline', title: t(`${kind}.noneOwn`) }}
          />
        </PostingArea>
      </MembersOnly>
    </Screen>
  );
}
