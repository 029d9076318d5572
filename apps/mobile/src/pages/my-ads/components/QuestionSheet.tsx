import { router } from 'expo-router';

import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stacks';

import type { AdActions, Question } from '../business/useAdActions';

export function QuestionSheet({ question, actions }: { question: Question; actions: AdActions }) {
  const { t } = useTranslation('myAds');
  const { about, title, id } = question;
  const close = () => actions.ask(undefined);

  function copy() {
    close();
    router.push(`/post?copy=${id}`);
  }

  if (about === 'more') {
    return (
      <Sheet title={title} onClose={close}>
        <Column gap="sm">
          <ListRow icon="copy-outline" label={t('actions.copy')} onPress={copy} />
          <ListRow
            icon="trash-outline"
            label={t('actions.delete')}
            onPress={() => actions.ask({ ...question, about: 'delete' })}
          />
        </Column>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={t(`confirm.${about}.title`)}
      message={t(`confirm.${about}.message`, { title })}
      confirmLabel={t(`actions.${about}`)}
      danger={about === 'delete'}
      onConfirm={() => actions.confirm(about, question)}
      onClose={close}
    />
  );
}
