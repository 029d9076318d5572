import { usePhotoReportsInfiniteQuery } from '../services/photo-reports.service';

export const usePhotoReports = () => usePhotoReportsInfiniteQuery();
