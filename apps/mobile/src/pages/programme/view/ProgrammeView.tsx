import { EVENT_CATEGORIES } from '@city-guide/contract/guide/kinds';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BannerRow, withBannerRow } from '@/components/guide/AdBanner';
import { Pill, PillRow } from '@/components/Pill';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stacks';
import { useAdSlots } from '@/hooks/guide/useAdSlots';
import { useFormat } from '@/hooks/useCity';
import { writeDate } from '@/lib/guide/calendar';

import { groupedByVenue, useProgramme } from '../business/useProgramme';
import { CalendarButton } from '../components/CalendarButton';
import { DayPills } from '../components/DayPills';
import { ListingCard } from '../components/ListingCard';

export function ProgrammeView() {
  const { t } = useTranslation('events');
  const slots = useAdSlots();
  const format = useFormat();
  const { query, today, date, setDate, category, setCategory } = useProgramme();

  return (
    <Screen
      title={t('title')}
      actions={
        today &&
        date && <CalendarButton label={t('chooseDate')} value={date} min={today} onChange={setDate} />
      }
      toolbar={
        <Column gap="xs">
          {today && date && <DayPills today={today} value={date} onChange={setDate} />}
          <PillRow>
            <Pill label={t('all')} selected={!category} onPress={() => setCategory(undefined)} />
            {EVENT_CATEGORIES.map((kind) => (
              <Pill
                key={kind}
                label={t(`kinds.${kind}`)}
                selected={kind === category}
                onPress={() => setCategory(kind)}
              />
            ))}
          </PillRow>
          {date && (
            <AppText variant="meta" ink="muted">
              {writeDate(format, date, { dateStyle: 'full' })}
            </AppText>
          )}
        </Column>
      }
    >
      <QueryList
        key={`${date} ${category}`}
        query={query}
        items={(data) => withBannerRow(groupedByVenue(data))}
        renderItem={(event) => (
          <BannerRow slots={slots} hasBanner={event.hasBanner}>
            <ListingCard event={event} date={date} opensVenue={event.opensVenue} />
          </BannerRow>
        )}
        empty={{ icon: 'calendar-outline', title: t('empty'), message: t('emptyHint') }}
      />
    </Screen>
  );
}
