import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { asMember, useSignedIn } from '@/hooks/useMember';
import { pushGateway } from '@/lib/push/local-gateway';
import { showFailure, showToast } from '@/lib/toast';
import { parseSearch, savedApi, toQuery, type Search } from '@/pages/ads';

const unsorted = (search: Search) => toQuery({ ...search, sort: [] });

export function useSaveSearch(search: Search) {
  const { t } = useTranslation('board');
  const { currentData } = savedApi.useSavedSearchesQuery(undefined, { skip: !useSignedIn() });
  const [saveSearch] = savedApi.useSaveSearchMutation();
  const query = unsorted(search);
  const isSaved = currentData?.items.some((saved) => unsorted(parseSearch(saved.query)) === query);

  async function save() {
    await saveSearch(query).unwrap();
    showToast(t('searchSaved'));
    void pushGateway.register();
  }

  if (query === '') return undefined;
  return isSaved
    ? { label: t('searchIsSaved'), onPress: () => router.push('/saved?tab=searches') }
    : { label: t('saveSearch'), onPress: () => asMember(() => save().catch(showFailure)) };
}
