import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { NotLoaded } from '@/components/Loadable';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SaveHeart } from '@/pages/ads';

import { shareAd } from '../business/share-ad';
import { useAd } from '../business/useAd';
import { AdExtras } from '../components/AdExtras';
import { AdFacts } from '../components/AdFacts';
import { AdFooter } from '../components/AdFooter';
import { AdHeadline } from '../components/AdHeadline';

export function AdView() {
  const { t } = useTranslation('ad');
  const { query, ad } = useAd();
  // What lies below the fold waits, so that the ad itself shows at once.
  const drawn = useDeferredValue(true, false);

  if (!ad) {
    return (
      <Screen back="/classifieds">
        <ScrollBody>
          <NotLoaded query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  const isOwn = 'revision' in ad;
  const actions = (
    <>
      {!isOwn && <SaveHeart ad={ad} />}
      {ad.status === 'active' && (
        <IconButton icon="share-social-outline" label={t('share')} onPress={() => shareAd(ad)} />
      )}
    </>
  );

  return (
    <Screen back="/classifieds" actions={actions}>
      <ScrollBody footer={<AdFooter ad={ad} />} onRefresh={query.refetch}>
        {ad.status !== 'active' && <Callout tone="warning" message={t(`notes.${ad.status}`)} />}
        {isOwn && <Callout message={ad.rejectionReason} />}
        <AdHeadline ad={ad} />
        <AdFacts ad={ad} />
        {ad.description !== '' && (
          <Card title={t('description')}>
            <AppText selectable>{ad.description}</AppText>
          </Card>
        )}
        {!isOwn && drawn && <AdExtras ad={ad} />}
      </ScrollBody>
    </Screen>
  );
}
