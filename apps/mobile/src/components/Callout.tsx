import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';

/** A tinted sentence: a refusal, a warning or a note. Nothing is drawn without a message. */
export function Callout({ message, tone = 'danger' }: { message?: string | null; tone?: Tone }) {
  const urgent = tone === 'danger';
  useEffect(() => {
    if (urgent && message) AccessibilityInfo.announceForAccessibility(message);
  }, [urgent, message]);

  if (!message) return null;
  return (
    <View role={urgent ? 'alert' : 'status'} style={[look.callout, { backgroundColor: tones[tone].wash }]}>
      <AppText variant="meta" ink={tones[tone].ink}>
        {message}
      </AppText>
    </View>
  );
}

const look = StyleSheet.create({
  callout: { paddingHorizontal: space.md, paddingVertical: 10, borderRadius: radius.pill },
});
