import { useState } from 'react';

import { useDebounced } from '@/hooks/useDebounced';
import { useMember } from '@/hooks/useMember';
import { useRouteTab } from '@/hooks/useRouteTab';
import type { JobKind } from '@/lib/jobs/jobs.types';

import { useJobCardsInfiniteQuery } from '../services/jobs.service';

export const JOB_KINDS = ['vacancy', 'resume'] as const;

export function useJobSearch() {
  const isEmployer = useMember()?.isEmployer ?? false;
  const [tab, setKind] = useRouteTab(JOB_KINDS);
  const kind = isEmployer ? tab : 'vacancy';
  const [words, setWords] = useState('');
  // A floor for vacancies and a ceiling for résumés, so each tab has its own.
  const [salaries, setSalaries] = useState<Partial<Record<JobKind, number>>>({});
  const salary = salaries[kind];
  const q = useDebounced(words.trim());

  return {
    query: useJobCardsInfiniteQuery({ kind, q, salary }, { refetchOnMountOrArgChange: true }),
    isEmployer,
    kind,
    setKind,
    words,
    setWords,
    salary,
    setSalary: (amount?: number) => setSalaries({ ...salaries, [kind]: amount }),
    isNarrowed: q !== '' || salary !== undefined,
  };
}

export type JobSearch = ReturnType<typeof useJobSearch>;
