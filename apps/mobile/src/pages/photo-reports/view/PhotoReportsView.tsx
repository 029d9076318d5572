import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PictureCard } from '@/components/guide/PictureCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useCity';
import { pageItems } from '@/lib/api/paging';
import { writeReportFacts } from '@/lib/guide/photo-report-facts';

import { usePhotoReports } from '../business/usePhotoReports';

export function PhotoReportsView() {
  const { t } = useTranslation('guide');
  const format = useFormat();
  return (
    <Screen back="/more" title={t('reports.title')}>
      <QueryList
        columns={2}
        query={usePhotoReports()}
        items={(data) => pageItems(data)}
        renderItem={(report) => (
          <PictureCard
            upright
            url={report.coverUrl}
            icon="images-outline"
            title={report.title}
            detail={writeReportFacts(format, report)}
            onPress={() => router.push({ pathname: '/photo-reports/[id]', params: { id: report.id } })}
          />
        )}
        empty={{ icon: 'images-outline', title: t('reports.empty'), message: t('reports.emptyHint') }}
      />
    </Screen>
  );
}
