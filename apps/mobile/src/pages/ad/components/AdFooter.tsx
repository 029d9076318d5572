import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { DialSheet } from '@/components/DialSheet';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stacks';
import { usePriceText } from '@/hooks/ads/usePriceText';
import { useRenewal } from '@/hooks/ads/useRenewal';
import { useFormat } from '@/hooks/useCity';
import { startText } from '@/lib/phone-line';
import { showFailure, showToast } from '@/lib/toast';

import type { AdOutline } from '../types/ad.types';

/** The price, and the main action: a buyer calls or texts, and the owner edits or renews. */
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
  const isWanted = ad.intent === 'wanted';
  const phone = 'phone' in ad ? ad.phone : undefined;

  function text() {
    setDialling(false);
    if (phone) startText(phone).catch(() => showToast(t('common:dial.cannotText'), 'info'));
  }

  return (
    <>
      <Column style={look.price}>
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
      {!isOwn && phone && (
        <Row style={look.contact}>
          <IconButton
            icon="chatbubble-outline"
            label={t(isWanted ? 'textBuyer' : 'text')}
            onPress={text}
            style={look.text}
          />
          <ActionButton
            icon="call-outline"
            label={t(isWanted ? 'callBuyer' : 'call')}
            onPress={() => setDialling(true)}
            style={look.call}
          />
        </Row>
      )}
      {dialling && 'phone' in ad && ad.phone && (
        <DialSheet
          title={ad.seller.displayName}
          phone={ad.phone}
          phoneText={ad.phoneText}
          note={ad.title}
          onText={text}
          onClose={() => setDialling(false)}
        />
      )}
    </>
  );
}

const look = StyleSheet.create({
  // The price takes the spare room of a shared line. Under a long price, the buttons fill their own.
  price: { flexGrow: 1000, flexShrink: 1 },
  contact: { flexGrow: 1, maxWidth: '100%' },
  text: { width: 52, height: 52 },
  call: { flexGrow: 1, flexShrink: 1 },
});
