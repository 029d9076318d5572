import { StyleSheet } from 'react-native';

import type { Ink } from '@/theme';

import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

type Props = Omit<TappableProps, 'children'> & { label: string; ink?: Ink };

/** An olive text action, such as "See all". */
export function TextButton({ label, ink = 'link', style, ...rest }: Props) {
  return (
    <Tappable style={[look.button, style]} {...rest}>
      <AppText variant="label" ink={ink}>
        {label}
      </AppText>
    </Tappable>
  );
}

const look = StyleSheet.create({ button: { justifyContent: 'center', maxWidth: '100%' } });
