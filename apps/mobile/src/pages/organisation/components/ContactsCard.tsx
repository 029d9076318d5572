import type { Organisation } from '@city-guide/contract/guide/directory';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { ListRow } from '@/components/ListRow';
import { areaAround } from '@/components/map/area';
import { PinMap } from '@/components/map/PinMap';
import { openInBrowser } from '@/lib/guide/links';
import { phoneLines, type PhoneLine } from '@/lib/guide/phone-entries';
import { radius } from '@/theme';

type Props = { place: Organisation; onDial: (line: PhoneLine) => void };

export function ContactsCard({ place, onDial }: Props) {
  const { t } = useTranslation('directory');
  const { id, name, lat, lon, website } = place;
  return (
    <Card>
      <Fact icon="location-outline" label={t('address')} value={place.address} />
      {phoneLines(place.phones).map((line) => (
        <ListRow
          key={line.dial}
          icon="call-outline"
          label={line.text}
          detail={line.remark ?? t('phone')}
          onPress={() => onDial(line)}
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
