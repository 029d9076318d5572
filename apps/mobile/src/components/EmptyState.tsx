import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/theme';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; busy?: boolean; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Column gap="md" style={look.state}>
      <View style={look.halo}>
        <Icon name={icon} size={30} ink="link" />
      </View>
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText ink="muted" centered>
          {message}
        </AppText>
      )}
      {action && <ActionButton small {...action} />}
    </Column>
  );
}

const look = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: space.sheet, paddingVertical: 36 },
  halo: { padding: space.field, borderRadius: radius.listCard, backgroundColor: palette.accentWash },
});
