import { cityDate } from '@city-guide/contract/guide/city-time';
import type { CityEvent, EventSession } from '@city-guide/contract/guide/events';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stacks';
import { TextButton } from '@/components/TextButton';
import { useFormat } from '@/hooks/useCity';
import { useCityClock } from '@/hooks/useCityClock';
import { runEnd, WEEKDAY_AND_DAY, writeDate, writeSessionTime } from '@/lib/guide/calendar';
import { asMember } from '@/lib/member/as-member';

import { useShownSessions } from '../business/useShownSessions';

function SessionRow({ session, isCinema }: { session: EventSession; isCinema: boolean }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { id, startsAt, price, ticketUrl } = session;
  const { now, timeZone = 'UTC' } = useCityClock();
  const hasStarted = new Date(startsAt) <= now;
  const day = writeDate(format, cityDate(new Date(startsAt), timeZone), WEEKDAY_AND_DAY);
  const time = writeSessionTime(format, session);
  const cost = price === null ? [] : [price === 0 ? t('free') : format.money(price)];
  const buy = () =>
    asMember(() => router.push({ pathname: '/checkout/[sessionId]', params: { sessionId: id } }));

  return (
    <Row wrap spread style={look.session}>
      <Column>
        <AppText variant="heading">{time}</AppText>
        <AppText variant="meta" ink="muted">
          {[runEnd(session) ? t('from', { date: day }) : day, ...cost].join(' · ')}
        </AppText>
      </Column>
      {hasStarted && !runEnd(session) && (
        <Column>
          <Badge label={t('started')} />
        </Column>
      )}
      {isCinema && ticketUrl && !hasStarted && (
        <ActionButton
          small
          label={t('buy')}
          aria-label={t('buyFor', { time: `${day} ${time}` })}
          onPress={buy}
        />
      )}
    </Row>
  );
}

export function SessionsCard({ event: { sessions, category } }: { event: CityEvent }) {
  const { t } = useTranslation('events');
  const { shown, showEarlier, showLater } = useShownSessions(sessions);
  return (
    <Card title={t('sessions')}>
      {sessions.length === 0 && <AppText ink="muted">{t('noSessions')}</AppText>}
      {showEarlier && <TextButton label={t('earlierSessions')} onPress={showEarlier} />}
      {shown.map((session) => (
        <SessionRow key={session.id} session={session} isCinema={category === 'cinema'} />
      ))}
      {showLater && <TextButton label={t('moreSessions')} onPress={showLater} />}
    </Card>
  );
}

const look = StyleSheet.create({ session: { minHeight: 48 } });
