import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Loadable } from '@/components/Loadable';
import { MembersOnly } from '@/components/MembersOnly';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SwitchRow } from '@/components/SwitchRow';
import { space } from '@/theme';

import { useNoticeChoices } from '../business/useNoticeChoices';

const KINDS = ['moderation', 'expiry', 'savedSearches'] as const;

export function NoticeSettingsView() {
  const { t } = useTranslation('account', { keyPrefix: 'notices' });
  const { query, choose, isDenied, refusal } = useNoticeChoices();
  return (
    <Screen back="/more" title={t('title')}>
      <MembersOnly>
        <ScrollBody>
          <Loadable query={query}>
            {(settings) => (
              <Card style={{ gap: space.gutter }}>
                {KINDS.map((kind) => (
                  <SwitchRow
                    key={kind}
                    label={t(`${kind}.label`)}
                    hint={t(`${kind}.hint`)}
                    value={settings[kind]}
                    onChange={(isWanted) => choose(settings, kind, isWanted)}
                  />
                ))}
              </Card>
            )}
          </Loadable>
          <Callout message={refusal} />
          {isDenied && <Callout tone="warning" message={t('denied')} />}
          {isDenied && (
            <ActionButton small kind="secondary" label={t('openSettings')} onPress={openSettings} />
          )}
          <AppText variant="meta" ink="muted">
            {t('note')}
          </AppText>
        </ScrollBody>
      </MembersOnly>
    </Screen>
  );
}
