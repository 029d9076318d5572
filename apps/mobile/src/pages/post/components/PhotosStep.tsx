import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Icon } from '@/components/Icon';
import { Column, Pair } from '@/components/Stacks';
import { Tappable } from '@/components/Tappable';
import { palette, radius, space, TOUCH_TARGET } from '@/theme';

import type { Wizard } from '../business/useAdWizard';
import { Draggable } from './Draggable';
import { PhotoTile } from './PhotoTile';

const COLUMNS = 3;

const SOURCES = [
  { source: 'library', icon: 'images-outline', text: 'photos.add' },
  { source: 'camera', icon: 'camera-outline', text: 'photos.camera' },
] as const;

const within = (value: number, most: number) => Math.max(0, Math.min(most, value));

export function PhotosStep({ wizard }: { wizard: Wizard }) {
  const { t } = useTranslation('post');
  const [width, setWidth] = useState(0);
  const { photos } = wizard.draft;
  const side = Math.floor((width - space.sm * (COLUMNS - 1)) / COLUMNS);
  const failure = photos
    .map(({ key, uploaded }) => !uploaded && wizard.transfers[key]?.failure?.message)
    .find(Boolean);

  function drop(from: number, x: number, y: number) {
    const column = within((from % COLUMNS) + Math.round(x / (side + space.sm)), COLUMNS - 1);
    const row = Math.floor(from / COLUMNS) + Math.round(y / (side + TOUCH_TARGET));
    wizard.photoWork.move(from, within(row * COLUMNS + column, photos.length - 1));
  }

  return (
    <Column gap="md" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Pair>
        {SOURCES.map(({ source, icon, text }) => (
          <Tappable
            key={source}
            disabled={photos.length >= PHOTO_LIMITS.perAd}
            onPress={() => wizard.photoWork.add(source)}
            style={look.add}
          >
            <Icon name={icon} size={26} ink="link" />
            <AppText variant="strong" centered>
              {t(text)}
            </AppText>
          </Tappable>
        ))}
      </Pair>
      <AppText variant="label" ink="muted">
        {t('photos.count', { count: photos.length, max: PHOTO_LIMITS.perAd })}
      </AppText>
      <Callout tone="warning" message={wizard.photoNotice} />
      {failure && !wizard.refusal ? <Callout message={wizard.photoFailure(failure)} /> : null}
      <GestureHandlerRootView style={look.grid}>
        {side > 0 &&
          photos.map((photo, index) => (
            <Draggable key={photo.key} width={side} onDrop={(x, y) => drop(index, x, y)}>
              <PhotoTile photo={photo} index={index} wizard={wizard} />
            </Draggable>
          ))}
      </GestureHandlerRootView>
    </Column>
  );
}

const look = StyleSheet.create({
  add: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.field,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
