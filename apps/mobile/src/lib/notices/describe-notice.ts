import type { Notice } from '@city-guide/contract/board/notices';

import { parseSearch } from '../ads/search';
import { describeSearch } from '../ads/search-chips';
import type { CityFormat } from '../city-format';
import { i18n } from '../i18n';
import type { PushMessage } from '../push/gateway';

type Subject = Pick<Notice, 'kind' | 'targetType' | 'targetId' | 'subject'> & Partial<Pick<Notice, 'count'>>;

const t = i18n.getFixedT(null, 'inbox');

/** Where a notice leads when there is nothing more to open. */
export const INBOX_PATH = '/inbox';

const TONES: Partial<Record<Notice['kind'], PushMessage['tone']>> = {
  approved: 'success',
  'edit-approved': 'success',
  rejected: 'error',
  'edit-rejected': 'error',
  'taken-down': 'error',
};

function pathOf({ kind, targetType, targetId }: Subject) {
  if (targetType === 'vacancy' || targetType === 'resume') return '/my-posts';
  if (targetType === 'ticket') return '/my-tickets';
  if (targetType === 'review') return '/my-reviews';
  if (targetType !== 'ad') return INBOX_PATH;
  if (kind === 'saved-ad-gone') return '/saved';
  if (kind === 'approved' || kind === 'edit-approved') return `/ads/${targetId}`;
  return kind === 'expired' ? '/my-ads?tab=ended' : '/my-ads';
}

/** A notice in words, for the inbox and for a notification alike. */
export function describeNotice(notice: Subject, format: CityFormat): PushMessage {
  const { kind, subject, targetType } = notice;
  const id = `${kind}-${notice.targetId}`;
  if (kind !== 'new-matches' && targetType !== 'saved-search')
    return {
      id,
      title: t(`kinds.${kind}`),
      body: t(`about.${targetType}`, { subject }),
      tone: TONES[kind],
      path: pathOf(notice),
    };
  const { name, filters } = describeSearch(parseSearch(subject), format);
  return {
    id,
    title: t('matches', { count: notice.count ?? 1 }),
    body: filters ? `${name} · ${filters}` : name,
    path: `/classifieds?${subject}`,
  };
}
