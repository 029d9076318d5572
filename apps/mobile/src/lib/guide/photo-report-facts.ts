import type { PhotoReportSummary } from '@city-guide/contract/guide/photo-reports';

import type { CityFormat } from '../city-format';
import { i18n } from '../i18n';
import { writeDate } from './calendar';

export function writeReportFacts(
  format: CityFormat,
  { eventDate, photoCount, commentCount }: PhotoReportSummary,
) {
  const facts = [
    eventDate && writeDate(format, eventDate, { dateStyle: 'medium' }),
    i18n.t('guide:reports.photos', { count: photoCount }),
    commentCount > 0 && i18n.t('discussion:commentCount', { count: commentCount }),
  ];
  return facts.filter(Boolean).join(' · ');
}
