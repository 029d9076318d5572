import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { palette, type Ink } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, ink = 'text' }: { name: IconName; size?: number; ink?: Ink }) {
  return <Ionicons aria-hidden name={name} size={size} color={palette[ink]} />;
}
