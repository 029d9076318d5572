import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { DialSheet } from '@/components/DialSheet';
import { CoverCard } from '@/components/guide/CoverCard';
import { OpenBadge } from '@/components/guide/OpenBadge';
import { RatingNote } from '@/components/guide/Stars';
import { NotLoaded, useShownData } from '@/components/Loadable';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Row } from '@/components/Stacks';
import { phoneLines, type PhoneLine } from '@/lib/guide/phone-entries';

import { useOrganisation } from '../business/useOrganisation';
import { ContactsCard } from '../components/ContactsCard';
import { FavouriteHeart } from '../components/FavouriteHeart';
import { HoursCard } from '../components/HoursCard';
import { OffersCard } from '../components/OffersCard';
import { PlaceDiscussion } from '../components/PlaceDiscussion';

export function OrganisationView() {
  const { t } = useTranslation('directory');
  const query = useOrganisation();
  const place = useShownData(query);
  const [dialling, setDialling] = useState<PhoneLine>();
  const [mainPhone] = phoneLines(place?.phones ?? []);

  return (
    <Screen back="/directory" actions={place && <FavouriteHeart place={place} />}>
      <ScrollBody
        onRefresh={query.refetch}
        footer={
          mainPhone && (
            <ActionButton grow icon="call-outline" label={t('call')} onPress={() => setDialling(mainPhone)} />
          )
        }
      >
        {place ? (
          <>
            <CoverCard title={place.name} url={place.imageUrl}>
              <Row wrap>
                <OpenBadge hours={place.hours} />
                <AppText variant="meta" ink="muted">
                  {place.categoryNames.join(' · ')}
                </AppText>
                <RatingNote {...place} />
              </Row>
            </CoverCard>
            <ContactsCard place={place} onDial={setDialling} />
            {place.hours.length > 0 && <HoursCard hours={place.hours} />}
            {place.promotions.length > 0 && <OffersCard promotions={place.promotions} />}
            <PlaceDiscussion place={place} />
          </>
        ) : (
          <NotLoaded query={query} />
        )}
      </ScrollBody>
      {place && dialling && (
        <DialSheet
          title={place.name}
          phone={dialling.dial}
          phoneText={dialling.text}
          onClose={() => setDialling(undefined)}
        />
      )}
    </Screen>
  );
}
