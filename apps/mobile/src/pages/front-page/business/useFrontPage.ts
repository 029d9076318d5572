import { useCity } from '@/hooks/useCity';
import { useCityClock } from '@/hooks/useCityClock';

import { useFrontPageQuery } from '../services/front-page.service';

export function useFrontPage() {
  return { query: useFrontPageQuery(), city: useCity(), today: useCityClock().today };
}
