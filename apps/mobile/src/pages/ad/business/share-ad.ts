import { serverUrl } from '@/lib/server-url';
import { showFailure } from '@/lib/toast';

import { shareLink } from '../services/share';
import type { ShownAd } from './useAd';

export const shareAd = ({ id, title }: ShownAd) =>
  shareLink(title, serverUrl(`/ads/${id}`)).catch(showFailure);
