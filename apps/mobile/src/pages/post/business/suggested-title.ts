import { canonicalMake } from '@city-guide/contract/board/makes';

import type { DraftValues } from '@/lib/drafts/draft';
import { i18n } from '@/lib/i18n';

/** "Volvo FH 500, 2015", as far as the fields go. */
function suggestTitle(
  { category, vehicle: { make = '', model = '', year = '' } }: DraftValues,
  spelling?: string,
) {
  if (category !== 'transport' || !make.trim()) return '';
  const name = `${spelling ?? canonicalMake(make.trim())} ${model.trim()}`.trim();
  return year.trim() ? i18n.t('post:suggestedTitle', { name, year: year.trim() }) : name;
}

/** The server respells a make and leaves the title alone, so any spelling of the make counts. */
function hasSuggestedTitle(values: DraftValues) {
  const {
    title,
    vehicle: { make = '' },
  } = values;
  const beginnings = [...title.matchAll(/[ ,]|$/g)].map(({ index }) => title.slice(0, index));
  return beginnings.some(
    (spelling) =>
      canonicalMake(spelling) === canonicalMake(make.trim()) && suggestTitle(values, spelling) === title,
  );
}

/** The title follows make, model and year until the seller writes their own. */
export function titleAfter(before: DraftValues, after: DraftValues) {
  const suggestion = suggestTitle(after);
  const isUntouched = after.title === before.title && suggestion !== suggestTitle(before);
  return isUntouched && (before.title === '' || hasSuggestedTitle(before)) ? suggestion : after.title;
}
