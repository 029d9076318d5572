import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { asMember } from '@/lib/member/as-member';
import { serverUrl } from '@/lib/server-url';
import { showFailure } from '@/lib/toast';

import type { AccountControls } from '../business/useAccount';

const SERVER_PAGES = [
  { name: 'terms', icon: 'reader-outline', path: '/terms' },
  { name: 'contact', icon: 'mail-outline', path: '/contact' },
  { name: 'backOffice', icon: 'shield-checkmark-outline', path: '/backoffice' },
] as const;

export function SettingsCards({ account }: { account: AccountControls }) {
  const { t } = useTranslation('account');
  const pages = SERVER_PAGES.filter(({ name }) => name !== 'backOffice' || account.member?.isModerator);
  return (
    <>
      <Card title={t('groups.settings')}>
        <SwitchRow
          label={t('employer.label')}
          hint={t('employer.hint')}
          value={account.isEmployer}
          onChange={account.setEmployer}
        />
        <ListRow
          role="link"
          icon="options-outline"
          label={t('notices.title')}
          onPress={() => asMember(() => router.push('/notification-settings'))}
        />
        <ListRow
          role="link"
          icon="ban-outline"
          label={t('blocked.title')}
          onPress={() => asMember(() => router.push('/blocked'))}
        />
      </Card>
      <Card title={t('groups.about')}>
        {pages.map(({ name, icon, path }) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            label={t(`links.${name}`)}
            trailing={<Icon name="open-outline" size={18} ink="muted" />}
            onPress={() => openBrowserAsync(serverUrl(path)).catch(showFailure)}
          />
        ))}
      </Card>
    </>
  );
}
