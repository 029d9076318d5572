import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Stacks';
import { Tappable } from './Tappable';

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, so that the target is large and the label is read with it. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Props) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={look.row}
    >
      <Column grow>
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="meta" ink="muted">
            {hint}
          </AppText>
        )}
      </Column>
      <View style={[look.track, value && look.on]}>
        <View style={look.thumb} />
      </View>
    </Tappable>
  );
}

const look = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: palette.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: palette.link },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: palette.card },
});
