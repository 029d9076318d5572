import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import type { OwnAd } from '@city-guide/contract/board/views';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { EditNote } from '@/components/ads/EditNote';
import { Callout } from '@/components/Callout';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stacks';
import { usePriceText } from '@/hooks/ads/usePriceText';
import { scopePath } from '@/lib/ads/search-chips';
import { soldWord, statusWord } from '@/lib/ads/status-word';

import type { AdActions } from '../business/useAdActions';
import { OwnCard } from './OwnCard';

const TONES = {
  draft: 'neutral',
  pending: 'warning',
  active: 'success',
  rejected: 'danger',
  expired: 'neutral',
  sold: 'dark',
} as const;

type Props = { ad: OwnAd; hasUnsent: boolean; actions: AdActions; isBanned: boolean };

/** An ad with its state, and only the actions that the server allows for it. */
export function OwnAdCard({ ad, hasUnsent, actions, isBanned }: Props) {
  const { t } = useTranslation(['myAds', 'ad', 'posts']);
  const { id, status, daysLeft, edit, rejectionReason } = ad;
  const title = ad.title || scopePath(ad) || t('ad:untitled');
  const endsSoon = daysLeft !== null && daysLeft <= BOARD_LIMITS.renewalDays;
  const label =
    daysLeft === null ? t(`posts:status.${statusWord(status, ad)}`) : t('daysLeft', { count: daysLeft });
  const needsWork = status === 'draft' || status === 'rejected';
  const hasRejectedEdit = edit?.status === 'rejected';
  const sold = soldWord(ad);
  const openForm = () => router.push(`/post?edit=${id}`);
  const button = (text: typeof sold | 'edit' | 'copy' | 'delete' | 'discard', onPress: () => void) => (
    <ActionButton small kind="secondary" label={t(`actions.${text}`)} onPress={onPress} />
  );

  return (
    <OwnCard
      title={title}
      price={usePriceText(ad)}
      thumbUrl={ad.thumbUrl}
      status={
        isBanned && !needsWork
          ? { label: t('hiddenByBan'), tone: 'danger' }
          : { label, tone: endsSoon ? 'warning' : TONES[status] }
      }
      onOpen={status === 'draft' ? openForm : () => router.push(`/ads/${id}`)}
    >
      {status === 'rejected' && <Callout message={rejectionReason} />}
      <EditNote ad={ad} />
      {hasUnsent && <Callout tone="neutral" message={t('unsent')} />}
      {actions.refusal?.id === id && ad.actions.includes('renew') && (
        <Callout message={actions.refusal.message} />
      )}
      <Row style={{ alignItems: 'flex-end' }}>
        <Row wrap grow>
          {(needsWork || hasRejectedEdit) && !isBanned && (
            <ActionButton
              small
              label={t(status === 'draft' ? 'actions.continue' : 'actions.fix')}
              onPress={openForm}
            />
          )}
          {hasRejectedEdit && button('discard', () => actions.ask({ about: 'discard', ad, title }))}
          {ad.actions.includes('renew') && !isBanned && (
            <ActionButton
              small
              label={t('actions.renew')}
              busy={actions.renewingId === id}
              onPress={() => actions.renew(id)}
            />
          )}
          {ad.actions.includes('sold') && button(sold, () => actions.ask({ about: sold, ad, title }))}
          {ad.actions.includes('edit') &&
            !needsWork &&
            !hasRejectedEdit &&
            !isBanned &&
            button('edit', openForm)}
          {status === 'sold' && button('copy', () => router.push(`/post?copy=${id}`))}
          {needsWork && button('delete', () => actions.ask({ about: 'delete', ad, title }))}
        </Row>
        {!needsWork && (
          <IconButton
            bare
            icon="ellipsis-horizontal"
            label={t('actions.more', { title })}
            onPress={() => actions.ask({ about: 'more', ad, title })}
          />
        )}
      </Row>
    </OwnCard>
  );
}
