import type { Organisation } from '@city-guide/contract/guide/directory';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { ListRow } from '@/components/ListRow';
import { areaAround } from '@/components/map/area';
import { PinMap } from '@/components/map/PinMap';
import { openInBrowser } from '@/lib/guide/links';
import { radius } from '@/theme';

type Props = { place: Organisation; onDial: (phone: string) => void };

export function ContactsCard({ place, onDial }: Props) {
  const { t } = useTranslation('directory');
  const { id, name, lat, lon, website } = place;
  return (
    <Card>
      <Fact icon="location-outline" label={t('address')} value={place.address} />
      {[...new Set(place.phones)].map((phone) => (
        <ListRow
          key={phone}
          icon="call-outline"
          label={phone}
          detail={t('phone')}
          onPress={() => onDial(phone)}
        />
      ))}
      {website && (
        <ListRow
          role="link"
          icon="globe-outline"
          label={website.replace(/^https?:\/\/(?:www\.)?([^/?#]+).*/, '$1')}
          detail={t('website')}
          onPress={() => openInBrowser(website)}
        />
      )}
      <View accessible role="img" aria-label={t('pins.of', { name })} style={look.map}>
        <PinMap area={areaAround([place])} pins={[{ id, name, lat, lon, count: 1 }]} />
      </View>
    </Card>
  );
}

const look = StyleSheet.create({ map: { height: 140, overflow: 'hidden', borderRadius: radius.photo } });
