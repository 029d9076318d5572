import { useTranslation } from 'react-i18next';

import { AdListCard } from '@/components/ads/AdListCard';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { QueryList } from '@/components/QueryList';
import { ReportButton } from '@/components/ReportButton';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stacks';
import { useAdHearts } from '@/hooks/ads/useAdHearts';
import { useFormat } from '@/hooks/useCity';
import { useReporting } from '@/hooks/useReporting';
import { pageItems } from '@/lib/api/paging';

import { useSeller } from '../business/useSeller';

export function SellerView() {
  const { t } = useTranslation('ad');
  const hearts = useAdHearts();
  const format = useFormat();
  const { seller, ads, isBlocked, unblock } = useSeller();
  const reporting = useReporting();
  // A report is about a post, so one about the seller goes with their latest ad.
  const latest = ads.currentData?.pages[0]?.items[0];

  const header = seller && (
    <Card>
      <Row gap="md">
        <IconTile name="person-outline" size={56} />
        <Column grow>
          <Heading variant="title">{seller.displayName}</Heading>
          <AppText variant="meta" ink="muted">
            {t('seller.since', { date: format.month(seller.createdAt) })}
          </AppText>
        </Column>
      </Row>
      {latest && (
        <Row>
          <ReportButton
            label={t('seller.report')}
            targetType="ad"
            targetId={latest.id}
            authorId={seller.id}
            reporting={reporting}
          />
        </Row>
      )}
    </Card>
  );

  return (
    <Screen back="/classifieds" title={t('seller.title')}>
      <QueryList
        query={ads}
        items={(data) => pageItems(data)}
        renderItem={(ad) => <AdListCard ad={ad} hearts={hearts} />}
        header={header}
        empty={
          isBlocked
            ? {
                icon: 'ban-outline',
                title: t('seller.blocked'),
                message: t('seller.blockedHint'),
                action: { label: t('seller.unblock'), onPress: unblock },
              }
            : { icon: 'pricetags-outline', title: t('seller.empty') }
        }
      />
    </Screen>
  );
}
