import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { palette, space } from '@/theme';

import type { AccountControls } from '../business/useAccount';
import { SignOutSheet } from './SignOutSheet';

const WAYS_OUT = [
  { way: 'signOut', icon: 'log-out-outline' },
  { way: 'deletion', icon: 'trash-outline' },
] as const;

export function LeavingCard({ account }: { account: AccountControls }) {
  const { t } = useTranslation('account');
  const [asked, ask] = useState<(typeof WAYS_OUT)[number]['way']>();
  const close = () => ask(undefined);
  return (
    <Card style={look.card}>
      {WAYS_OUT.map(({ way, icon }) => (
        <Tappable key={way} onPress={() => ask(way)} style={look.row}>
          <Icon name={icon} ink="danger" />
          <AppText variant="strong" ink="danger">
            {t(`${way}.action`)}
          </AppText>
        </Tappable>
      ))}
      {asked === 'signOut' && <SignOutSheet onClose={close} />}
      {asked === 'deletion' && (
        <ConfirmSheet
          danger
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('deletion.confirm')}
          onConfirm={account.deleteAccount}
          onClose={close}
        />
      )}
    </Card>
  );
}

const look = StyleSheet.create({
  card: {
    gap: 0,
    paddingVertical: space.sm,
    borderColor: palette.dangerWash,
    backgroundColor: palette.dangerWash,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.sm },
});
