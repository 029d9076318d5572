import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stacks';
import { Tappable, type TappableProps } from './Tappable';

type Props = Omit<TappableProps, 'children'> & {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

/** A tappable line inside a card or a sheet. */
export function ListRow({ label, detail, icon, trailing, style, ...rest }: Props) {
  return (
    <Tappable style={[look.row, style]} {...rest}>
      {icon && <IconTile name={icon} />}
      <Column grow>
        <AppText variant="strong">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="meta" ink="muted">
            {detail}
          </AppText>
        )}
      </Column>
      {trailing ?? <Icon name="chevron-forward" size={18} ink="muted" />}
    </Tappable>
  );
}

const look = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
