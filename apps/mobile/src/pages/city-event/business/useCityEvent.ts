import { useRouteParams } from '@/hooks/useRouteParams';

import { useCityEventQuery } from '../services/city-event.service';

export const useCityEvent = () => useCityEventQuery(useRouteParams<{ id: string }>().id);
