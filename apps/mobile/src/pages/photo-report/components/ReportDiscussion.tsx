import type { PhotoReport } from '@city-guide/contract/guide/photo-reports';

import { CommentSection } from '@/components/discussion/CommentSection';
import { AdBanner } from '@/components/guide/AdBanner';
import { useComments } from '@/hooks/discussion/useComments';
import { useAdSlots } from '@/hooks/guide/useAdSlots';

export function ReportDiscussion({ report }: { report: PhotoReport }) {
  const comments = useComments({ targetType: 'report', targetId: report.id });
  return (
    <>
      <CommentSection comments={comments} count={report.commentCount} />
      <AdBanner slots={useAdSlots()} placement="detail" />
    </>
  );
}
