import { speak } from '@city-guide/contract/texts/translator';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useTextsQuery } from '../services/shell.service';

/** A phone takes the operator's later rewordings without a new build. A browser has them in its page. */
export function useTextsRefresh() {
  const { data } = useTextsQuery(undefined, { skip: Platform.OS === 'web' });
  useEffect(() => {
    if (data) speak(data);
  }, [data]);
}
