import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stacks';
import { askToSignIn } from '@/lib/session/prompt';
import { space } from '@/theme';

import type { AccountControls } from '../business/useAccount';

export function AccountCard({ account: { isSignedIn, member } }: { account: AccountControls }) {
  const { t } = useTranslation(['account', 'common']);
  const [title, detail] = isSignedIn
    ? [member?.displayName ?? t('common:loading'), member?.email]
    : [t('guest.title'), t('guest.message')];
  return (
    <Card style={{ gap: space.md }}>
      <Row gap="md">
        <IconTile name="person-outline" size={48} />
        <Column grow>
          <AppText variant="heading">{title}</AppText>
          {detail ? (
            <AppText variant="meta" ink="muted">
              {detail}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {!isSignedIn && <ActionButton small label={t('common:signIn.short')} onPress={askToSignIn} />}
      {member?.banReason ? <Callout message={t('banned', { reason: member.banReason })} /> : null}
    </Card>
  );
}
