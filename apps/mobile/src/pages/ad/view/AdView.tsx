import { factsOf } from '@city-guide/contract/board/facts';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { EditNote } from '@/components/ads/EditNote';
import { SaveHeart } from '@/components/ads/SaveHeart';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { NotLoaded } from '@/components/Loadable';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Skeleton } from '@/components/Skeleton';
import { useAdHearts } from '@/hooks/ads/useAdHearts';
import { useFormat } from '@/hooks/useCity';
import { statusWord } from '@/lib/ads/status-word';

import { shareAd } from '../business/share-ad';
import { splitFacts } from '../business/split-facts';
import { useAd } from '../business/useAd';
import { AdExtras } from '../components/AdExtras';
import { KeyFacts, OtherFacts } from '../components/AdFacts';
import { AdFooter } from '../components/AdFooter';
import { AdHeadline } from '../components/AdHeadline';

export function AdView() {
  const { t } = useTranslation(['ad', 'common']);
  const format = useFormat();
  const hearts = useAdHearts();
  const { query, ad, outline, drawn } = useAd();

  if (!outline) {
    return (
      <Screen back="/classifieds">
        <ScrollBody>
          <NotLoaded query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  const { status } = outline;
  const isOwn = 'revision' in outline;
  const isPartial = !ad && query.error !== undefined;
  const { keyFacts, otherFacts } = splitFacts(factsOf(outline, format));
  const footer = (
    <>
      <AdFooter ad={outline} />
      {isPartial && (
        <ActionButton label={t('common:retry')} busy={query.isFetching} onPress={() => query.refetch()} />
      )}
    </>
  );
  const actions = (
    <>
      {!isOwn && <SaveHeart ad={outline} hearts={hearts} />}
      {status === 'active' && (
        <IconButton icon="share-social-outline" label={t('share')} onPress={() => shareAd(outline)} />
      )}
    </>
  );

  return (
    <Screen back="/classifieds" actions={actions}>
      <ScrollBody footer={footer} onRefresh={query.refetch}>
        {status !== 'active' && (
          <Callout tone="warning" message={t(`notes.${statusWord(status, outline)}`)} />
        )}
        {isOwn && (outline.edit ? <EditNote ad={outline} /> : <Callout message={outline.rejectionReason} />)}
        {isPartial && <Callout tone="warning" message={t('partial')} />}
        {ad?.phoneLimit && (
          <Callout
            tone="warning"
            message={t(`phoneLimit.${ad.phoneLimit}`, { max: BOARD_LIMITS.phonesPerHour })}
          />
        )}
        <AdHeadline ad={outline} />
        <KeyFacts facts={keyFacts} />
        {!ad && !isPartial && <Skeleton rows={1} />}
        {ad && ad.description !== '' && (
          <Card title={t('description')}>
            <AppText selectable>{ad.description}</AppText>
          </Card>
        )}
        {drawn && <OtherFacts facts={otherFacts} />}
        {ad && !isOwn && drawn && <AdExtras ad={ad} />}
      </ScrollBody>
    </Screen>
  );
}
