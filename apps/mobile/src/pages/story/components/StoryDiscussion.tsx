import type { NewsStory } from '@city-guide/contract/guide/news';

import { CommentSection } from '@/components/discussion/CommentSection';
import { AdBanner } from '@/components/guide/AdBanner';
import { useComments } from '@/hooks/discussion/useComments';
import { useAdSlots } from '@/hooks/guide/useAdSlots';

export function StoryDiscussion({ story }: { story: NewsStory }) {
  const comments = useComments({ targetType: 'news', targetId: story.id });
  return (
    <>
      <CommentSection comments={comments} count={story.commentCount} />
      <AdBanner slots={useAdSlots()} placement="detail" />
    </>
  );
}
