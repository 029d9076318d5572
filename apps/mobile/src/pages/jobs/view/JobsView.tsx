import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { JobSummary } from '@/components/jobs/JobSummary';
import { PostingArea } from '@/components/jobs/PostingArea';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { pageItems } from '@/lib/api/paging';
import { openJobPost } from '@/lib/jobs/links';
import { asMember } from '@/lib/member/as-member';

import { useJobSearch } from '../business/useJobSearch';
import { JobsToolbar } from '../components/JobsToolbar';

export function JobsView() {
  const { t } = useTranslation('jobs');
  const search = useJobSearch();
  const { kind, isEmployer } = search;
  const empty = search.isNarrowed
    ? { title: t('noMatch.title'), message: t('noMatch.message') }
    : { title: t(`${kind}.empty`), message: t(isEmployer ? 'hint.employer' : 'hint.seeker') };
  const mine = (
    <IconButton
      icon="document-text-outline"
      label={t('mine.title')}
      onPress={() => asMember(() => router.push('/my-posts'))}
    />
  );

  return (
    <Screen back="/more" title={t('title')} actions={mine} toolbar={<JobsToolbar search={search} />}>
      <PostingArea kind={isEmployer ? 'vacancy' : 'resume'}>
        <QueryList
          query={search.query}
          items={(data) => pageItems(data)}
          empty={{ icon: 'briefcase-outline', ...empty }}
          renderItem={(post) => (
            <Card onPress={() => openJobPost(kind, post.id)}>
              <JobSummary post={post} />
            </Card>
          )}
        />
      </PostingArea>
    </Screen>
  );
}
