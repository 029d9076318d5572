import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, radius, space } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { Tappable } from './Tappable';

/** An applied filter. A tap removes it. */
export function Chip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Tappable aria-label={t('remove', { name: label })} onPress={onRemove} style={look.target}>
      <Row gap="xs" style={look.chip}>
        <AppText variant="label">{label}</AppText>
        <Icon name="close" size={14} />
      </Row>
    </Tappable>
  );
}

const look = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentWash,
  },
});
