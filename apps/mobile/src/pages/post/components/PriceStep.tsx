import { SELLER_TYPE } from '@city-guide/contract/board/catalogue';
import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { isSameOffer } from '@city-guide/contract/board/offer';
import { PRICE_TYPES } from '@city-guide/contract/board/states';
import type { OwnAd } from '@city-guide/contract/board/views';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdSummary } from '@/components/ads/AdListCard';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { useFormat } from '@/hooks/useCity';
import { hasAmount } from '@/lib/drafts/draft-input';

import { priceLabel } from '../business/field-words';
import type { Wizard } from '../business/useAdWizard';
import { useSimilarPrices } from '../business/useBoardHelp';
import { AttributeInput } from './AttributeInput';
import { DraftChoice, DraftText } from './DraftFields';

/** `live` is what buyers see now, where the ad is on the board. */
export function PriceStep({ wizard, live }: { wizard: Wizard; live?: OwnAd }) {
  const { t } = useTranslation('post');
  const { currencySign } = useFormat();
  const { read, draft } = wizard;
  const [now] = useState(Date.now);
  const values = { ...draft.values, phone: '' };
  // A price that cannot be read yet leaves the rest of the preview standing.
  const ad = read(values, true).ad ?? read({ ...values, price: '' }, true).ad;
  const isWanted = values.intent === 'wanted';
  const similarPrices = useSimilarPrices(ad, draft.ad?.id);
  const thumbUrl = draft.photos[0]?.uploaded?.thumbUrl ?? null;

  return (
    <>
      {!isWanted && (
        <DraftChoice
          wizard={wizard}
          name="priceType"
          label={t('fields.priceType')}
          options={PRICE_TYPES.map((value) => ({ value, label: t(`priceTypes.${value}`) }))}
        />
      )}
      {hasAmount(values) && (
        <DraftText
          wizard={wizard}
          name="price"
          optional={isWanted}
          hint={similarPrices}
          label={priceLabel({ intent: values.intent, attributes: ad?.attributes })}
          unit={currencySign}
          inputMode="numeric"
        />
      )}
      <DraftText
        wizard={wizard}
        name="phone"
        label={t('fields.phone')}
        hint={t(isWanted ? 'wanted.phoneHint' : 'fields.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      {!isWanted && <AttributeInput wizard={wizard} attribute={SELLER_TYPE} />}
      {ad && (
        <Field
          label={t('preview')}
          hint={
            live
              ? t(isSameOffer(live, ad) ? 'liveNote' : 'otherOfferNote')
              : t('reviewNote', { days: BOARD_LIMITS.activeDays })
          }
        >
          <Card inset>
            <AdSummary ad={{ ...ad, status: 'active', previousPrice: null, thumbUrl, publishedAt: now }} />
          </Card>
        </Field>
      )}
    </>
  );
}
