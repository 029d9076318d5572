import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';

import { useAccount } from '../business/useAccount';
import { AccountCard } from '../components/AccountCard';
import { LeavingCard } from '../components/LeavingCard';
import { SectionTiles } from '../components/SectionTiles';
import { SettingsCards } from '../components/SettingsCards';

export function MoreView() {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen title={t('tabs.more')}>
      <ScrollBody gap="gutter">
        <AccountCard account={account} />
        <SectionTiles group="guide" />
        <SectionTiles group="own" />
        <SettingsCards account={account} />
        {account.isSignedIn && <LeavingCard account={account} />}
      </ScrollBody>
    </Screen>
  );
}
