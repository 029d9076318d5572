import { useLocalSearchParams } from 'expo-router';

import { usePhotoReportQuery } from '../services/photo-report.service';

export const usePhotoReport = () => usePhotoReportQuery(useLocalSearchParams<{ id: string }>().id);
