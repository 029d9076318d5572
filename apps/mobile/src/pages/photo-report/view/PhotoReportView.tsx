import { AppText } from '@/components/AppText';
import { PhotoCarousel } from '@/components/gallery/PhotoCarousel';
import { CoverCard } from '@/components/guide/CoverCard';
import { Loadable } from '@/components/Loadable';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { useFormat } from '@/hooks/useCity';
import { writeReportFacts } from '@/lib/guide/photo-report-facts';

import { usePhotoReport } from '../business/usePhotoReport';
import { ReportDiscussion } from '../components/ReportDiscussion';

export function PhotoReportView() {
  const format = useFormat();
  const query = usePhotoReport();
  return (
    <Screen back="/photo-reports">
      <ScrollBody onRefresh={query.refetch}>
        <Loadable query={query}>
          {(report) => (
            <>
              <CoverCard
                title={report.title}
                media={report.photoCount > 0 && <PhotoCarousel urls={report.photoUrls} />}
              >
                <AppText variant="meta" ink="muted">
                  {writeReportFacts(format, report)}
                </AppText>
              </CoverCard>
              <ReportDiscussion report={report} />
            </>
          )}
        </Loadable>
      </ScrollBody>
    </Screen>
  );
}
