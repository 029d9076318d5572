import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { DialSheet } from '@/components/DialSheet';
import { Column } from '@/components/Stacks';
import { usePriceText } from '@/hooks/ads/usePriceText';
import { useRenewal } from '@/hooks/ads/useRenewal';
import { useFormat } from '@/hooks/useCity';
import { showFailure } from '@/lib/toast';

import type { AdOutline } from '../types/ad.types';

/** The price, and the main action: a buyer calls, and the owner edits or renews. */
export function AdFooter({ ad }: { ad: AdOutline }) {
  const { t } = useTranslation(['ad', 'common', 'myAds']);
  const format = useFormat();
  const [dialling, setDialling] = useState(false);
  const price = usePriceText(ad);
  const terms = [
    ad.previousPrice !== null && t('was', { amount: format.money(ad.previousPrice) }),
    ad.priceType === 'negotiable' && t('negotiable'),
  ].filter(Boolean);
  const isOwn = 'revision' in ad;
  const { renew, renewingId } = useRenewal();
  const mayRenew = isOwn && ad.actions.includes('renew');

  return (
    <>
      <Column style={{ flexGrow: 1, flexShrink: 1 }}>
        <AppText variant={price.length > 10 ? 'price' : 'display'}>{price}</AppText>
        {terms.length > 0 && (
          <AppText variant="caption" ink="muted">
            {terms.join(' · ')}
          </AppText>
        )}
      </Column>
      {isOwn && ad.actions.includes('edit') && (
        <ActionButton
          {...(mayRenew ? { kind: 'secondary' } : { icon: 'create-outline' })}
          label={t('common:edit')}
          onPress={() => router.push(`/post?edit=${ad.id}`)}
        />
      )}
      {mayRenew && (
        <ActionButton
          label={t('myAds:actions.renew')}
          busy={renewingId === ad.id}
          onPress={() => renew(ad.id).catch(showFailure)}
        />
      )}
      {!isOwn && 'phone' in ad && ad.phone && (
        <ActionButton icon="call-outline" label={t('call')} onPress={() => setDialling(true)} />
      )}
      {dialling && 'phone' in ad && ad.phone && (
        <DialSheet
          title={ad.seller.displayName}
          phone={ad.phone}
          phoneText={ad.phoneText}
          note={ad.title}
          onClose={() => setDialling(false)}
        />
      )}
    </>
  );
}
