import { useRouteParams } from '@/hooks/useRouteParams';

import { usePhotoReportQuery } from '../services/photo-report.service';

export const usePhotoReport = () => usePhotoReportQuery(useRouteParams<{ id: string }>().id);
