import { useJobWords } from '@/hooks/jobs/useJobWords';
import type { JobCard } from '@/lib/jobs/jobs.types';

import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Stacks';

export function JobSummary({ post }: { post: JobCard }) {
  const { title, author, salary, date } = useJobWords(post);
  return (
    <Row gap="md">
      <IconTile name={'position' in post ? 'person-outline' : 'briefcase-outline'} size={56} />
      <Column grow style={{ gap: 2 }}>
        <AppText variant="price">{salary}</AppText>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" ink="muted">
          {[author, date].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}
