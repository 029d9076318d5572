import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobWords } from '@/hooks/jobs/useJobWords';
import type { QueryResult } from '@/hooks/useFreshness';
import type { JobKind, JobPost } from '@/lib/jobs/jobs.types';
import { asMember } from '@/lib/member/as-member';
import type { Reporting } from '@/lib/member/member.types';
import { goBack } from '@/lib/navigation';
import { space } from '@/theme';

import { ActionButton } from '../ActionButton';
import { AppText, Heading } from '../AppText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { DialSheet } from '../DialSheet';
import { Fact } from '../Fact';
import { NotLoaded, useShownData } from '../Loadable';
import { ReportSheet } from '../ReportSheet';
import { ScrollBody } from '../ScrollBody';
import { TextButton } from '../TextButton';

type Props = { kind: JobKind; memberId: string | undefined; reporting: Reporting };

function LoadedPost({ kind, post, memberId, reporting }: Props & { post: JobPost }) {
  const { t } = useTranslation(['jobs', 'posts']);
  const { title, author, salary, date } = useJobWords(post);
  const isOwn = memberId === post.userId;
  const [sheet, setSheet] = useState<'dial' | 'report'>();
  const close = () => setSheet(undefined);
  const contact = (
    <ActionButton grow icon="call-outline" label={t(`${kind}.contact`)} onPress={() => setSheet('dial')} />
  );

  return (
    <ScrollBody footer={!isOwn && contact}>
      {post.status !== 'active' && <Callout tone="warning" message={t(`posts:status.${post.status}`)} />}
      <Callout message={post.rejectionReason} />
      <Card style={{ gap: space.md }}>
        <Heading variant="title">{title}</Heading>
        <Fact icon="cash-outline" label={t('salary.label')} value={salary} />
        <Fact
          icon={kind === 'vacancy' ? 'business-outline' : 'person-outline'}
          label={t(`${kind}.author`)}
          value={author}
        />
        {date ? <Fact icon="calendar-outline" label={t(`${kind}.dated`)} value={date} /> : null}
        {isOwn && <Fact icon="call-outline" label={t('fields.phone')} value={post.phoneText} />}
      </Card>
      <Card title={t(`${kind}.text`)}>
        <AppText selectable>{'position' in post ? post.experience : post.description}</AppText>
        {!isOwn && (
          <TextButton label={t(`${kind}.report`)} onPress={() => asMember(() => setSheet('report'))} />
        )}
      </Card>
      {sheet === 'dial' && (
        <DialSheet
          title={author}
          phone={post.phone}
          phoneText={post.phoneText}
          note={title}
          onClose={close}
        />
      )}
      {sheet === 'report' && (
        <ReportSheet
          targetType={kind}
          targetId={post.id}
          authorId={post.userId}
          reporting={reporting}
          onClose={close}
          onBlocked={() => goBack('/jobs')}
        />
      )}
    </ScrollBody>
  );
}

export function JobDetail({ query, ...rest }: Props & { query: QueryResult<JobPost> }) {
  const post = useShownData(query);
  return post ? (
    <LoadedPost post={post} {...rest} />
  ) : (
    <ScrollBody>
      <NotLoaded query={query} />
    </ScrollBody>
  );
}
