import { useTranslation } from 'react-i18next';

import { Loadable } from '@/components/Loadable';
import { MembersOnly } from '@/components/MembersOnly';
import { Screen } from '@/components/Screen';

import { useReviewSubject } from '../business/useReviewForm';
import { ReviewFields } from '../components/ReviewFields';

export function ReviewFormView() {
  const { t } = useTranslation('discussion');
  const { target, name, query } = useReviewSubject();
  const present = query.currentData?.pages[0]?.items[0];
  return (
    <Screen back title={t(present ? 'review.edit' : 'review.write')}>
      <MembersOnly>
        <Loadable query={query}>
          {() => <ReviewFields target={target} name={name} present={present} />}
        </Loadable>
      </MembersOnly>
    </Screen>
  );
}
