import type { NoticeSettings } from '@city-guide/contract/board/notices';
import { useState } from 'react';

import { useSignedIn } from '@/hooks/useSignedIn';
import { toFailure } from '@/lib/failure';
import { noticesApi } from '@/lib/notices/notices.service';
import { pushGateway } from '@/lib/push/local-gateway';

import { useChooseNoticesMutation } from '../services/notice-settings.service';

export function useNoticeChoices() {
  const query = noticesApi.useWantedNoticesQuery(undefined, {
    skip: !useSignedIn(),
    refetchOnMountOrArgChange: true,
  });
  const [save, { error }] = useChooseNoticesMutation();
  const [isDenied, setDenied] = useState(false);

  async function choose(settings: NoticeSettings, kind: keyof NoticeSettings, isWanted: boolean) {
    void save({ ...settings, [kind]: isWanted });
    if (isWanted) setDenied(!(await pushGateway.register()));
  }
  return { query, choose, isDenied, refusal: error && toFailure(error).message };
}
