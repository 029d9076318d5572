import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ReportButton } from '@/components/ReportButton';
import { Row } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';
import { useFormat } from '@/hooks/useCity';
import { useReporting } from '@/hooks/useReporting';
import { goBack } from '@/lib/navigation';
import { space } from '@/theme';

import type { ShownAd } from '../types/ad.types';

export function SellerCard({ ad: { id, seller } }: { ad: ShownAd }) {
  const { t } = useTranslation('ad');
  const format = useFormat();
  const reporting = useReporting();
  const openSeller = () => router.push(`/sellers/${seller.id}`);

  return (
    <Card style={{ gap: 0, paddingBottom: space.xs }}>
      <ListRow
        role="link"
        icon="person-outline"
        label={seller.displayName}
        detail={t('seller.since', { date: format.month(seller.createdAt) })}
        onPress={openSeller}
      />
      <Row spread wrap>
        <TextButton label={t('seller.otherAds')} onPress={openSeller} />
        <ReportButton
          label={t('report')}
          targetType="ad"
          targetId={id}
          authorId={seller.id}
          reporting={reporting}
          onBlocked={() => goBack('/classifieds')}
        />
      </Row>
    </Card>
  );
}
