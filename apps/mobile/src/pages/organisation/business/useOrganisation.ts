import { useLocalSearchParams } from 'expo-router';

import { useOrganisationQuery } from '../services/organisation.service';

export const useOrganisation = () => useOrganisationQuery(useLocalSearchParams<{ id: string }>().id);
