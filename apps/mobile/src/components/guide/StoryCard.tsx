import type { StorySummary } from '@city-guide/contract/guide/news';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useCity';
import { showStory } from '@/lib/guide/links';

import { PictureCard } from './PictureCard';

export function StoryCard({ story }: { story: StorySummary }) {
  const { t } = useTranslation('discussion');
  const format = useFormat();
  const comments = story.commentCount > 0 ? [t('commentCount', { count: story.commentCount })] : [];
  return (
    <PictureCard
      url={story.imageUrls[0]}
      icon="newspaper-outline"
      title={story.title}
      detail={[format.recent(story.publishedAt), ...comments].join(' · ')}
      onPress={() => showStory(story.id)}
    />
  );
}
