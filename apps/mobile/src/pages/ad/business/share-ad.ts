import { serverUrl } from '@/lib/server-url';
import { showFailure } from '@/lib/toast';

import { shareLink } from '../services/ad.service';
import type { AdOutline } from './useAd';

export const shareAd = ({ id, title }: AdOutline) =>
  shareLink(title, serverUrl(`/ads/${id}`)).catch(showFailure);
