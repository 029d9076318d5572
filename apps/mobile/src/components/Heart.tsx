import type { StyleProp, ViewStyle } from 'react-native';

import type { Hearts } from '@/lib/member/hearts';

import { IconButton } from './IconButton';

export type HeartLook = { bare?: boolean; style?: StyleProp<ViewStyle> };
type Props<Item> = HeartLook & { item: Item; hearts: Hearts<Item>; addLabel: string; removeLabel: string };

export function Heart<Item>({ item, hearts, addLabel, removeLabel, ...look }: Props<Item>) {
  const isOn = hearts.has(item);
  return (
    <IconButton
      icon={isOn ? 'heart' : 'heart-outline'}
      ink={isOn ? 'danger' : 'text'}
      label={isOn ? removeLabel : addLabel}
      onPress={() => hearts.toggle(item)}
      {...look}
    />
  );
}
