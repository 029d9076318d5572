import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText, Heading } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Meter } from '@/components/Meter';
import { Segments } from '@/components/Segments';
import { Column, Row } from '@/components/Stacks';
import { palette } from '@/theme';

import { GROUPS, type useMyAds } from '../business/useMyAds';
import { useRenewAll } from '../business/useRenewAll';

export function MyAdsHeader({ mine }: { mine: ReturnType<typeof useMyAds> }) {
  const { t } = useTranslation(['myAds', 'common']);
  const { places, counts, sentId, banReason } = mine;
  const renewAll = useRenewAll(mine);
  const options = GROUPS.map((value) => {
    const label = t(`groups.${value}`);
    return { value, label: counts ? t('counted', { label, count: counts[value] }) : label };
  });

  return (
    <Column gap="md">
      {sentId && (
        <Card style={{ backgroundColor: palette.accentWash, borderColor: palette.accent }}>
          <Row gap="md" role="status">
            <Icon name="checkmark-circle" size={32} ink="link" />
            <Column grow>
              <Heading>{t('sent.title')}</Heading>
              <AppText variant="meta">{t('sent.message')}</AppText>
            </Column>
            <IconButton bare icon="close" label={t('common:close')} onPress={mine.dismissSent} />
          </Row>
          <ActionButton
            small
            kind="secondary"
            icon="copy-outline"
            label={t('actions.copy')}
            onPress={() => router.push(`/post?copy=${sentId}`)}
          />
        </Card>
      )}
      {banReason ? <Callout message={t('banned', { reason: banReason })} /> : null}
      {places && !banReason && (
        <Card>
          <Row spread wrap>
            <AppText variant="strong">{t('places', places)}</AppText>
            <AppText variant="caption" ink="muted">
              {t('breakdown', places)}
            </AppText>
          </Row>
          <Meter share={places.used / places.max} label={t('places', places)} />
        </Card>
      )}
      <Segments options={options} value={mine.group} onChange={mine.setGroup} />
      {renewAll && <ActionButton small icon="refresh-outline" {...renewAll} />}
    </Column>
  );
}
