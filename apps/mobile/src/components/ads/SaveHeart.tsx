import { useTranslation } from 'react-i18next';

import type { Hearts } from '@/lib/member/hearts';

import { Heart, type HeartLook } from '../Heart';

type Props = HeartLook & { ad: { id: string; title: string }; hearts: Hearts };

export function SaveHeart({ ad: { id, title }, ...rest }: Props) {
  const { t } = useTranslation('ad');
  return (
    <Heart item={{ id }} addLabel={t('save', { title })} removeLabel={t('unsave', { title })} {...rest} />
  );
}
