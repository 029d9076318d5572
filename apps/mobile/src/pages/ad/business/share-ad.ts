import { serverUrl } from '@/lib/server-url';
import { showFailure } from '@/lib/toast';

import { shareLink } from '../services/share.service';
import type { AdOutline } from '../types/ad.types';

export const shareAd = ({ id, title }: AdOutline) =>
  shareLink(title, serverUrl(`/ads/${id}`)).catch(showFailure);
