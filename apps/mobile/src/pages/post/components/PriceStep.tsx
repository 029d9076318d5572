import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { PRICE_TYPES } from '@city-guide/contract/board/states';
import type { City } from '@city-guide/contract/common/city';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AdSummary } from '@/components/ads/AdListCard';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { FormChoice, FormText } from '@/components/FormFields';
import { useFormat } from '@/hooks/useCity';
import { hasAmount } from '@/lib/drafts/draft-input';

import { useAdReader } from '../business/useAdReader';
import type { Wizard } from '../business/useWizardSteps';

export function PriceStep({
  wizard: { form, photos },
  city,
  isLive,
}: {
  wizard: Wizard;
  city: City;
  isLive: boolean;
}) {
  const { t } = useTranslation('post');
  const { currencySign } = useFormat();
  const read = useAdReader(city);
  const { control } = form;
  const [now] = useState(Date.now);
  const [priceType, price] = useWatch({ control, name: ['priceType', 'price'] });
  const values = { ...form.getValues(), priceType, price, phone: '' };
  // A price that cannot be read yet leaves the rest of the preview standing.
  const ad = read(values, true).ad ?? read({ ...values, price: '' }, true).ad;
  const deal = ad?.attributes.deal;
  const thumbUrl = photos.photos[0]?.uploaded?.thumbUrl ?? null;

  return (
    <>
      <FormChoice
        control={control}
        name="priceType"
        label={t('fields.priceType')}
        options={PRICE_TYPES.map((value) => ({ value, label: t(`priceTypes.${value}`) }))}
      />
      {hasAmount({ priceType }) && (
        <FormText
          control={control}
          name="price"
          label={t(deal === 'rent-month' || deal === 'rent-day' ? `fields.${deal}` : 'fields.price')}
          unit={currencySign}
          inputMode="numeric"
        />
      )}
      <FormText
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('fields.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      {ad && (
        <Field
          label={t('preview')}
          hint={isLive ? t('liveNote') : t('reviewNote', { days: BOARD_LIMITS.activeDays })}
        >
          <Card inset>
            <AdSummary ad={{ ...ad, status: 'active', previousPrice: null, thumbUrl, publishedAt: now }} />
          </Card>
        </Field>
      )}
    </>
  );
}
