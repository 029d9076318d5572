import type { ReviewTarget } from '@city-guide/contract/guide/kinds';
import { router } from 'expo-router';

import { asMember } from '../member/as-member';

export const openReviewForm = ({ targetType, targetId }: ReviewTarget, name: string) =>
  asMember(() => router.push({ pathname: '/review', params: { targetType, targetId, name } }));
