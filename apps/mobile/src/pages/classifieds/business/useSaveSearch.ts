import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSignedIn } from '@/hooks/useSignedIn';
import { savedApi } from '@/lib/ads/saved.service';
import { parseSearch, toQuery, type Search } from '@/lib/ads/search';
import { asMember } from '@/lib/member/as-member';
import { pushGateway } from '@/lib/push/local-gateway';
import { showFailure, showToast } from '@/lib/toast';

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
