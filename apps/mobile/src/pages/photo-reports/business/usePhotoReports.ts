import { usePhotoReportsInfiniteQuery } from '../services/photo-reports';

export const usePhotoReports = () => usePhotoReportsInfiniteQuery();
