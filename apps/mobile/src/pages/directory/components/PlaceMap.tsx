import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PinMap } from '@/components/map/PinMap';
import { showPlace } from '@/lib/guide/links';
import { FLOATING_SHADOW, palette, radius, space } from '@/theme';

import { usePlaceMap } from '../business/usePlaceMap';
import type { PlaceMapInput } from '../types/directory.types';

export function PlaceMap(input: PlaceMapInput) {
  const { t } = useTranslation('directory');
  const { isEmpty, chosen, ...map } = usePlaceMap(input);
  const { id, name } = chosen ?? {};
  return (
    <View style={look.frame}>
      <PinMap {...map} chosenId={id} />
      <View style={look.note}>
        {isEmpty && <Callout tone="dark" message={t('pins.none')} />}
        {id && name && (
          <Card inset style={look.chosen}>
            <ListRow role="link" icon="storefront-outline" label={name} onPress={() => showPlace(id)} />
          </Card>
        )}
      </View>
    </View>
  );
}

const look = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: space.gutter,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.listCard,
    borderWidth: 1,
    borderColor: palette.border,
  },
  note: { position: 'absolute', top: space.md, left: space.md, right: space.md, gap: space.sm },
  chosen: { boxShadow: FLOATING_SHADOW },
});
