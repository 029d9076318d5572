// A moderator corrects an ad's subcategory while approving it.
import type { AdContent } from '@city-guide/contract/board/ad-input';
import { categoryLabel, subcategoryLabel } from '@city-guide/contract/board/labels';
import { KINDS, type Kind, type Scope } from '@city-guide/contract/board/scope';
import type { Context } from '../../../platform/context';
import { invalid, Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { readAdInput } from './read-input';

const keyOf = ({ category, subcategory }: Scope) => `${category}/${subcategory}`;

export const kindLabel = ({ category, subcategory }: Kind) =>
  `${categoryLabel(category)} › ${subcategoryLabel(subcategory)}`;

/** Whether the seller could have posted the same ad there: no attribute is lost, and none is missing. */
function fits(context: Context, content: AdContent, kind: Kind) {
  try {
    readAdInput(context, { ...content, ...kind, price: 1, priceType: 'fixed' }, [content]);
    return true;
  } catch (error) {
    if (error instanceof Problem) return false;
    throw error;
  }
}

export async function otherSubcategories(id: string, context: Context) {
  const ad = await context.db
    .selectFrom('ads')
    .select(['content', 'edit'])
    .where('id', '=', id)
    .executeTakeFirst();
  const content = ad?.edit ?? ad?.content;
  const others = KINDS.filter(
    (kind) => content && keyOf(kind) !== keyOf(content) && fits(context, content, kind),
  );
  return Object.fromEntries(others.map((kind) => [keyOf(kind), kindLabel(kind)]));
}

/** The content in the place that `moveTo` names, and a sentence that says so if that is a change. */
export function refiled(
  context: Context,
  content: AdContent,
  moveTo = keyOf(content),
): { content: AdContent; remark?: string } {
  if (moveTo === keyOf(content)) return { content };
  const kind = KINDS.find((each) => keyOf(each) === moveTo);
  if (!kind || !fits(context, content, kind)) {
    const message = say('moderation:refiling.unfit');
    throw invalid([{ path: 'moveTo', message }], message);
  }
  return {
    content: { ...content, ...kind },
    remark: say('moderation:refiling.done', { place: kindLabel(kind) }),
  };
}
