import { useLocalSearchParams } from 'expo-router';

import { useCityEventQuery } from '../services/city-event.service';

export const useCityEvent = () => useCityEventQuery(useLocalSearchParams<{ id: string }>().id);
