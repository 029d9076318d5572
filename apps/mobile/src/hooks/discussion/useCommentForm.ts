import { openForm } from '@/lib/forms/open-form';
import { loadRules } from '@/lib/rules';

import { useOpening } from '../useOpening';
import type { Comments } from './discussion.types';

export const useCommentForm = ({ target, find, send }: Comments) =>
  useOpening(async () =>
    openForm({
      slot: `comment ${target.targetType} ${target.targetId}`,
      exists: 'no',
      blank: { text: '' },
      schema: (await loadRules()).commentInputSchema,
      toInput: (fields) => ({ ...target, ...fields }),
      fieldsOf: ({ text }) => ({ text }),
      find,
      send,
    }),
  );

export type CommentForm = NonNullable<ReturnType<typeof useCommentForm>['currentData']>;
