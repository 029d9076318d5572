import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/theme';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = { options: Choice<Value>[]; value: Value; onChange: (value: Value) => void };

export function Segments<Value extends string>({ options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" style={look.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[look.segment, selected && look.selected]}
          >
            <AppText variant="label" ink={selected ? 'text' : 'muted'} centered>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const look = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.listCard,
  },
  selected: { backgroundColor: palette.accent },
});
