import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Read aloud where the icon carries meaning. */ spoken?: string;
};

export function Badge({ label, tone = 'neutral', icon, spoken }: Props) {
  return (
    <View
      role={spoken ? 'img' : undefined}
      aria-label={spoken}
      style={[look.badge, { backgroundColor: tones[tone].wash }]}
    >
      {icon && <Icon name={icon} size={12} ink={tones[tone].ink} />}
      <AppText variant="badge" ink={tones[tone].ink} style={look.label}>
        {label}
      </AppText>
    </View>
  );
}

const look = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
