import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSavedAd } from '@/hooks/ads/useSavedAd';

import { IconButton } from '../IconButton';

type Props = { ad: { id: string; title: string }; bare?: boolean; style?: StyleProp<ViewStyle> };

export function SaveHeart({ ad, ...rest }: Props) {
  const { t } = useTranslation('ad');
  const { saved, toggle } = useSavedAd(ad.id);
  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      ink={saved ? 'danger' : 'text'}
      label={t(saved ? 'unsave' : 'save', { title: ad.title })}
      onPress={toggle}
      {...rest}
    />
  );
}
