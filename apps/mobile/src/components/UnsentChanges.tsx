import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FieldChange } from '@/lib/forms/edit';
import { radius, space, tones } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Stacks';
import { TextButton } from './TextButton';

type Props = {
  /** This device's changes, which the form opened with. */
  restored: FieldChange[];
  /** What somebody else has changed in the server's copy. */
  elsewhere: FieldChange[];
  /** In a new post everything is a change, so none is listed. */
  isEdit: boolean;
  isOnOlder: boolean;
  onDiscard: () => void;
  labelOf: (name: string) => string;
  /** A value in words, where it is not what was typed. */
  show?: (name: string, value: string) => string;
};

const MOST_CHARACTERS = 60;

const shorten = (text: string) =>
  [...text].length > MOST_CHARACTERS ? `${[...text].slice(0, MOST_CHARACTERS).join('')}…` : text;

/** Says how a form differs from the server's copy, so that nothing is sent unseen. */
export function UnsentChanges({ restored, elsewhere, isEdit, isOnOlder, onDiscard, labelOf, show }: Props) {
  const { t } = useTranslation('common', { keyPrefix: 'unsent' });
  const words = (name: string, value: string) => (value ? (show?.(name, value) ?? value) : t('empty'));

  // Another's text shows in full, since the form may hold this device's in its place.
  const list = (changes: FieldChange[], fit = (text: string) => text) =>
    changes.map(({ name, from, to }) => (
      <Column key={name}>
        <AppText variant="label">{labelOf(name)}</AppText>
        <AppText variant="meta" selectable>
          {t('change', { from: shorten(words(name, from)), to: fit(words(name, to)) })}
        </AppText>
      </Column>
    ));

  return (
    <>
      {elsewhere.length > 0 && (
        <Column role="status" gap="sm" style={look.note}>
          <AppText variant="strong" ink={tones.warning.ink}>
            {t('elsewhere')}
          </AppText>
          {list(elsewhere)}
        </Column>
      )}
      {restored.length > 0 && (
        <Column role="status" gap="sm" style={[look.note, look.withButton]}>
          <AppText variant="strong" ink={tones.warning.ink}>
            {t(isOnOlder ? 'restoredOnOlder' : 'restored')}
          </AppText>
          {isEdit && list(restored, shorten)}
          <TextButton label={t('discard')} onPress={onDiscard} style={look.button} />
        </Column>
      )}
    </>
  );
}

const look = StyleSheet.create({
  note: { padding: space.md, borderRadius: radius.pill, backgroundColor: tones.warning.wash },
  withButton: { paddingBottom: 0 },
  button: { alignSelf: 'flex-start', marginTop: -space.sm },
});
