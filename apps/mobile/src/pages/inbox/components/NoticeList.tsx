import type { Notice, NoticeKind } from '@city-guide/contract/board/notices';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { QueryList } from '@/components/QueryList';
import { Column, Row } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';
import { pageItems } from '@/lib/api/paging';
import { describeNotice, INBOX_PATH } from '@/lib/notices/describe-notice';

import { useInbox } from '../business/useInbox';

const ICONS: Record<NoticeKind, IconName> = {
  approved: 'checkmark-circle-outline',
  'edit-approved': 'checkmark-circle-outline',
  rejected: 'close-circle-outline',
  'edit-rejected': 'close-circle-outline',
  'taken-down': 'ban-outline',
  expiring: 'hourglass-outline',
  expired: 'time-outline',
  'session-moved': 'ticket-outline',
  'session-cancelled': 'close-circle-outline',
  'session-restored': 'ticket-outline',
  'new-matches': 'search-outline',
  'saved-ad-gone': 'heart-dislike-outline',
  'password-link': 'key-outline',
};

export function NoticeList() {
  const { t } = useTranslation('inbox');
  const format = useFormat();
  const { notices, open } = useInbox();

  function renderNotice(notice: Notice) {
    const { title, body, path } = describeNotice(notice, format);
    return (
      <Card onPress={path === INBOX_PATH ? undefined : () => open(notice, path)}>
        <Row gap="md" style={{ alignItems: 'flex-start' }}>
          <IconTile name={ICONS[notice.kind]} />
          <Column grow>
            <AppText variant="strong">{title}</AppText>
            <AppText>{body}</AppText>
            {notice.reason && (
              <AppText ink={notice.kind.endsWith('approved') ? 'muted' : 'danger'}>{notice.reason}</AppText>
            )}
            <AppText variant="meta" ink="muted">
              {format.recent(notice.createdAt)}
            </AppText>
          </Column>
          {!notice.isRead && <Badge tone="success" label={t('new')} />}
        </Row>
      </Card>
    );
  }

  return (
    <QueryList
      query={notices}
      items={pageItems}
      renderItem={renderNotice}
      empty={{ icon: 'notifications-outline', title: t('empty'), message: t('emptyHint') }}
    />
  );
}
