import { useTranslation } from 'react-i18next';

import type { JobCard } from '@/lib/jobs/jobs.types';

import { useFormat } from '../useCity';

/** A vacancy or a résumé in the words that both are shown with. */
export function useJobWords(post: JobCard) {
  const { t } = useTranslation('jobs');
  const { money, recent } = useFormat();

  function salaryText(from: number | null, to: number | null) {
    if (from === null) return to === null ? t('salary.none') : t('salary.upTo', { amount: money(to) });
    if (to === null) return t('salary.from', { amount: money(from) });
    return from === to ? money(from) : t('salary.range', { from: money(from), to: money(to) });
  }

  if ('position' in post) {
    return {
      title: post.position,
      author: post.authorName,
      salary: salaryText(post.salaryWanted, post.salaryWanted),
      date: recent(post.updatedAt),
    };
  }
  return {
    title: post.title,
    author: post.employerName,
    salary: salaryText(post.salaryFrom, post.salaryTo),
    date: post.publishedAt && recent(post.publishedAt),
  };
}
