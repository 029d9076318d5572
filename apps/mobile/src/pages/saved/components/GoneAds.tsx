import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';

export function GoneAds({ titles }: { titles: string[] }) {
  const { t } = useTranslation('saved');
  return (
    <Callout
      tone="warning"
      message={titles.map((title) => t(title ? 'gone' : 'sellerLeft', { title })).join('\n')}
    />
  );
}
