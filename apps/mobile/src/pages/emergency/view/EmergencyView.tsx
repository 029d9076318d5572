import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DialSheet } from '@/components/DialSheet';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Column, Row } from '@/components/Stacks';

import { useEmergencyNumbers } from '../business/useEmergencyNumbers';

export function EmergencyView() {
  const { t } = useTranslation('guide');
  const numbers = useEmergencyNumbers();
  const [chosen, setChosen] = useState<(typeof numbers)[number]>();
  return (
    <Screen back title={t('emergency.title')}>
      <ScrollBody>
        {numbers.map((number) => (
          <Card key={`${number.id} ${number.dial}`} onPress={() => setChosen(number)}>
            <Row gap="md">
              <Column grow>
                <AppText variant="strong">{number.service}</AppText>
                <AppText variant="title">{number.text}</AppText>
                {number.note !== '' && (
                  <AppText variant="meta" ink="muted">
                    {number.note}
                  </AppText>
                )}
              </Column>
              <IconTile name="call" size={48} />
            </Row>
          </Card>
        ))}
        {numbers.length === 0 ? (
          <EmptyState icon="call-outline" title={t('emergency.empty')} message={t('emergency.emptyHint')} />
        ) : (
          <AppText variant="meta" ink="muted" centered>
            {t('emergency.hint')}
          </AppText>
        )}
      </ScrollBody>
      {chosen && (
        <DialSheet
          title={chosen.service}
          phone={chosen.dial}
          phoneText={chosen.text}
          note={chosen.note}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}
