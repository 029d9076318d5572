import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ReportSheet } from '@/components/ReportSheet';
import { Row } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';
import { useFormat } from '@/hooks/useCity';
import { useReporting } from '@/hooks/useReporting';
import { asMember } from '@/lib/member/as-member';
import { goBack } from '@/lib/navigation';
import { space } from '@/theme';

import type { ShownAd } from '../types/ad.types';

export function SellerCard({ ad: { id, seller } }: { ad: ShownAd }) {
  const { t } = useTranslation('ad');
  const format = useFormat();
  const reporting = useReporting();
  const [isReporting, setReporting] = useState(false);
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
        <TextButton ink="muted" label={t('report')} onPress={() => asMember(() => setReporting(true))} />
      </Row>
      {isReporting && (
        <ReportSheet
          targetType="ad"
          targetId={id}
          authorId={seller.id}
          reporting={reporting}
          onClose={() => setReporting(false)}
          onBlocked={() => goBack('/classifieds')}
        />
      )}
    </Card>
  );
}
