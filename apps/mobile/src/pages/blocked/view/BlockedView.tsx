import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { MembersOnly } from '@/components/MembersOnly';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stacks';
import { useFormat } from '@/hooks/useCity';
import { pageItems } from '@/lib/api/paging';

import { useBlockedMembers } from '../business/useBlockedMembers';

export function BlockedView() {
  const { t } = useTranslation('account', { keyPrefix: 'blocked' });
  const format = useFormat();
  const { query, unblock } = useBlockedMembers();
  return (
    <Screen back="/more" title={t('title')}>
      <MembersOnly>
        <QueryList
          query={query}
          items={(data) => pageItems(data)}
          empty={{ icon: 'ban-outline', title: t('empty'), message: t('emptyHint') }}
          renderItem={({ id, displayName, blockedAt }) => (
            <Card>
              <Row>
                <Column grow>
                  <Fact
                    icon="person-outline"
                    label={t('since', { date: format.day(blockedAt) })}
                    value={displayName}
                  />
                </Column>
                <ActionButton
                  small
                  kind="secondary"
                  label={t('unblock')}
                  aria-label={t('unblockNamed', { name: displayName })}
                  onPress={() => unblock(id)}
                />
              </Row>
            </Card>
          )}
        />
      </MembersOnly>
    </Screen>
  );
}
