import type { SkyCondition } from '@city-guide/contract/guide/kinds';
import { View } from 'react-native';

import { skyOf, writeSky } from '@/lib/guide/forecast';

import { Icon, type IconName } from '../Icon';

const SKY_ICONS: Record<SkyCondition, IconName> = {
  clear: 'sunny-outline',
  'partly-cloudy': 'partly-sunny-outline',
  cloudy: 'cloud-outline',
  fog: 'cloudy-outline',
  rain: 'rainy-outline',
  thunderstorm: 'thunderstorm-outline',
  snow: 'snow-outline',
};

const NIGHT_ICONS: typeof SKY_ICONS = {
  ...SKY_ICONS,
  clear: 'moon-outline',
  'partly-cloudy': 'cloudy-night-outline',
};

type Props = { condition: string; isNight?: boolean; size?: number };

export function SkyIcon({ condition, isNight, size }: Props) {
  const icons = isNight ? NIGHT_ICONS : SKY_ICONS;
  const sky = skyOf(condition);
  return (
    <View accessible role="img" aria-label={writeSky(condition)}>
      <Icon name={sky ? icons[sky] : 'thermometer-outline'} size={size} />
    </View>
  );
}
