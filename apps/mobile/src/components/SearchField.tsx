import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

type Props = InputBoxProps & { value: string; onChangeText: (text: string) => void; placeholder: string };

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      before={<Icon name="search-outline" ink="muted" />}
      after={
        props.value !== '' && (
          <IconButton
            bare
            icon="close-circle"
            ink="muted"
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
            style={look.clear}
          />
        )
      }
      {...props}
    />
  );
}

const look = StyleSheet.create({ clear: { marginRight: -space.md } });
