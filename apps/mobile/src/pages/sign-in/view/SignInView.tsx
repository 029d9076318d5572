import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText, Heading } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Column, Row } from '@/components/Stacks';

import { useSignIn } from '../business/useSignIn';

const BENEFITS = [
  { icon: 'pricetags-outline', text: 'signIn.post' },
  { icon: 'heart-outline', text: 'signIn.keep' },
  { icon: 'ticket-outline', text: 'signIn.review' },
] as const;

export function SignInView() {
  const { t } = useTranslation();
  const { ready, phase, ended, signIn } = useSignIn();
  return (
    <Screen back>
      <ScrollBody
        gap="field"
        footer={
          <ActionButton
            grow
            label={t('signIn.action')}
            disabled={!ready}
            busy={phase === 'busy'}
            onPress={signIn}
          />
        }
      >
        <Column gap="xs">
          <Heading variant="display">{t('signIn.title')}</Heading>
          <AppText ink="muted">{t('signIn.message')}</AppText>
        </Column>
        {ended && (
          <Callout
            tone="warning"
            message={ended.name ? t('signIn.endedFor', { name: ended.name }) : t('signIn.ended')}
          />
        )}
        <Card>
          <Column gap="gutter">
            {BENEFITS.map(({ icon, text }) => (
              <Row key={text} gap="md">
                <IconTile name={icon} />
                <Column grow>
                  <AppText variant="strong">{t(text)}</AppText>
                </Column>
              </Row>
            ))}
          </Column>
        </Card>
        {phase === 'failed' && <Callout message={t('signIn.failed')} />}
      </ScrollBody>
    </Screen>
  );
}
