import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ConfirmSheet } from '@/components/ConfirmSheet';

import type { AdActions } from '../business/useAdActions';
import type { Question } from '../types/my-ads.types';

/** One sheet for every question, because iOS refuses to present a modal while another is closing. */
export function QuestionSheet({ question, actions }: { question: Question; actions: AdActions }) {
  const { t } = useTranslation('myAds');
  const { title } = question;
  const close = () => actions.ask(undefined);

  if (question.about === 'more') {
    return (
      <ConfirmSheet
        title={title}
        confirmLabel={t('actions.copy')}
        onConfirm={() => router.push(`/post?copy=${question.ad.id}`)}
        onClose={close}
      >
        <ActionButton
          kind="secondary"
          icon="trash-outline"
          label={t('actions.delete')}
          onPress={() => actions.ask({ ...question, about: 'delete' })}
        />
      </ConfirmSheet>
    );
  }
  const { about } = question;
  const isOffBoard = 'ad' in question && question.ad.status === 'expired';
  return (
    <ConfirmSheet
      title={t(`confirm.${about}.title`)}
      message={t(
        about === 'sold' || about === 'found'
          ? `confirm.sold.${isOffBoard ? 'whenExpired' : 'message'}`
          : `confirm.${about}.message`,
        { title },
      )}
      confirmLabel={t(`actions.${about}`)}
      danger={about === 'delete'}
      onConfirm={() => actions.confirm(question)}
      onClose={close}
    />
  );
}
