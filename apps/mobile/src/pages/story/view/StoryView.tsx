import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Heading } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { NotLoaded, useShownData } from '@/components/Loadable';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Segments } from '@/components/Segments';
import { Column } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';
import { openInBrowser } from '@/lib/guide/links';

import { storyDocument } from '../business/story-document';
import { useStory } from '../business/useStory';
import { StoryDiscussion } from '../components/StoryDiscussion';
import { StoryReader } from '../components/StoryReader';

export function StoryView() {
  const { t } = useTranslation(['guide', 'discussion']);
  const format = useFormat();
  const query = useStory();
  const story = useShownData(query);
  const [part, setPart] = useState<'story' | 'comments'>('story');

  if (!story) {
    return (
      <Screen back="/news" title={t('news.title')}>
        <ScrollBody>
          <NotLoaded query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  const { title, url, commentCount } = story;
  const heading = (
    <Column gap="xs">
      <Heading variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </Heading>
      <AppText variant="meta" ink="muted">
        {format.dayAndTime(story.publishedAt)}
      </AppText>
    </Column>
  );
  const parts = [
    { value: 'story' as const, label: t('news.story') },
    { value: 'comments' as const, label: t('discussion:comment.title', { count: commentCount }) },
  ];
  return (
    <Screen
      back="/news"
      title={t('news.title')}
      actions={
        url && (
          <IconButton
            role="link"
            icon="open-outline"
            label={t('news.source')}
            onPress={() => openInBrowser(url)}
          />
        )
      }
      toolbar={<Segments options={parts} value={part} onChange={setPart} />}
    >
      {part === 'story' ? (
        <StoryReader title={title} heading={heading} html={storyDocument(story)} />
      ) : (
        <ScrollBody>
          {heading}
          <StoryDiscussion story={story} />
        </ScrollBody>
      )}
    </Screen>
  );
}
