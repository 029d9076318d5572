import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Meter } from '@/components/Meter';
import { Picture } from '@/components/Picture';
import { Row } from '@/components/Stacks';
import { Tappable } from '@/components/Tappable';
import type { DraftPhoto } from '@/lib/drafts/draft';
import { palette, radius, space } from '@/theme';

import { usePhotoAddress } from '../business/usePhotoAddress';
import type { Wizard } from '../business/useAdWizard';

export function PhotoTile({ photo, index, wizard }: { photo: DraftPhoto; index: number; wizard: Wizard }) {
  const { t } = useTranslation(['post', 'common']);
  const { progress = 0, failure } = wizard.transfers[photo.key] ?? {};
  const { retry, remove, move } = wizard.photoWork;
  const total = wizard.draft.photos.length;
  const address = usePhotoAddress(photo, progress > 0);
  const position = index + 1;

  return (
    <>
      <View style={look.frame}>
        <Picture url={address} label={t('common:gallery.photo', { position, total })} style={look.photo} />
        {!photo.uploaded && failure?.isFinal && (
          <View style={[StyleSheet.absoluteFill, look.failed]}>
            <Icon name="alert-circle-outline" ink="danger" />
            <AppText variant="label" ink="danger" centered>
              {t('photos.notUploaded')}
            </AppText>
          </View>
        )}
        {!photo.uploaded && failure && !failure.isFinal && (
          <Tappable
            aria-label={t('photos.retry', { position })}
            onPress={() => retry(photo.key)}
            style={[StyleSheet.absoluteFill, look.failed]}
          >
            <Icon name="refresh" ink="danger" />
            <AppText variant="label" ink="danger">
              {t('common:retry')}
            </AppText>
          </Tappable>
        )}
        <View style={look.bottom}>
          {!photo.uploaded && !failure && (
            <Meter share={progress} label={t('photos.uploading', { position })} />
          )}
          {photo.uploaded && index === 0 && <Badge tone="dark" label={t('photos.cover')} />}
        </View>
        <Tappable
          aria-label={t('photos.remove', { position })}
          onPress={() => remove(photo.key)}
          style={look.remove}
        >
          <View style={look.disc}>
            <Icon name="close" size={16} ink="onDark" />
          </View>
        </Tappable>
      </View>
      <Row style={look.arrows}>
        <IconButton
          bare
          icon="chevron-back"
          label={t('photos.earlier', { position })}
          disabled={index === 0}
          onPress={() => move(index, index - 1)}
        />
        <IconButton
          bare
          icon="chevron-forward"
          label={t('photos.later', { position })}
          disabled={position === total}
          onPress={() => move(index, index + 1)}
        />
      </Row>
    </>
  );
}

const look = StyleSheet.create({
  frame: { aspectRatio: 1 },
  photo: { flex: 1, pointerEvents: 'none', backgroundColor: palette.border },
  failed: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.md,
    borderRadius: radius.photo,
    borderWidth: 2,
    borderColor: palette.danger,
    backgroundColor: palette.dangerWash,
  },
  bottom: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm, pointerEvents: 'none' },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 6 },
  disc: { padding: space.xs, borderRadius: radius.round, backgroundColor: palette.text },
  arrows: { justifyContent: 'center', gap: 0 },
});
