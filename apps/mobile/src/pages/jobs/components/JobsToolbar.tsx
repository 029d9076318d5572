import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { Segments } from '@/components/Segments';
import { Column, Row } from '@/components/Stacks';
import { useCity, useFormat } from '@/hooks/useCity';

import { JOB_KINDS, type JobSearch } from '../business/useJobSearch';
import { SalarySheet } from './SalarySheet';

export function JobsToolbar({ search }: { search: JobSearch }) {
  const { t } = useTranslation('jobs');
  const city = useCity();
  const { money } = useFormat();
  const [isFiltering, setFiltering] = useState(false);
  const { kind, salary } = search;
  const tabs = JOB_KINDS.map((value) => ({ value, label: t(`${value}.plural`) }));

  return (
    <>
      {search.isEmployer && <Segments options={tabs} value={kind} onChange={search.setKind} />}
      <Row>
        <Column grow>
          <SearchField
            placeholder={t(`${kind}.search`)}
            value={search.words}
            onChangeText={search.setWords}
          />
        </Column>
        <IconButton
          icon="options-outline"
          label={t('filter.title')}
          count={salary === undefined ? 0 : 1}
          onPress={() => setFiltering(true)}
        />
      </Row>
      {salary !== undefined && (
        <Row>
          <Chip
            label={t(kind === 'vacancy' ? 'salary.from' : 'salary.upTo', { amount: money(salary) })}
            onRemove={() => search.setSalary()}
          />
        </Row>
      )}
      {isFiltering && city && <SalarySheet city={city} search={search} onClose={() => setFiltering(false)} />}
    </>
  );
}
