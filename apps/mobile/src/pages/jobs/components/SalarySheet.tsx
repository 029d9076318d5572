import type { City } from '@city-guide/contract/common/city';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { TextField } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/hooks/useCity';
import { loadRules } from '@/lib/rules';

import type { JobSearch } from '../business/useJobSearch';

export function SalarySheet({
  city,
  search,
  onClose,
}: {
  city: City;
  search: JobSearch;
  onClose: () => void;
}) {
  const { t } = useTranslation('jobs');
  const [typed, setTyped] = useState(String(search.salary ?? ''));
  const [fault, setFault] = useState<string>();

  async function apply(text: string) {
    const { salaryField } = await loadRules();
    const { data, error } = salaryField(city).safeParse(text);
    if (error) return setFault(error.issues[0]?.message);
    search.setSalary(data);
    onClose();
  }

  const footer = (
    <>
      <ActionButton kind="secondary" label={t('filter.reset')} onPress={() => apply('')} />
      <ActionButton grow label={t('filter.apply')} onPress={() => apply(typed)} />
    </>
  );
  return (
    <Sheet title={t('filter.title')} onClose={onClose} footer={footer}>
      <TextField
        label={t(`${search.kind}.filter`)}
        hint={t('filter.hint')}
        error={fault}
        unit={useFormat().currencySign}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => apply(typed)}
      />
    </Sheet>
  );
}
