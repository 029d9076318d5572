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

export function SkyIcon({ condition, size }: { condition: string; size?: number }) {
  const sky = skyOf(condition);
  return (
    <View accessible role="img" aria-label={writeSky(condition)}>
      <Icon name={sky ? SKY_ICONS[sky] : 'thermometer-outline'} size={size} />
    </View>
  );
}
