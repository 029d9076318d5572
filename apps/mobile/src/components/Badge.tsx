import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  return (
    <View style={[look.badge, { backgroundColor: tones[tone].wash }]}>
      <AppText variant="badge" ink={tones[tone].ink}>
        {label}
      </AppText>
    </View>
  );
}

const look = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
