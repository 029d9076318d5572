import type { PlaceFilter } from '@city-guide/contract/guide/directory';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../../platform/context';
import { matchesOf, storedTerms, vectorQuery, type WordMatch } from '../../../platform/language/text-vector';
import { branchOf, listCategories, withDescendants } from './categories';

const MAX_WORDS = 8;

const isInAny = (categoryIds: string[]) => sql<SqlBool>`organisations.category_ids && ${categoryIds}::text[]`;

const isMetBy = ({ terms, prefix }: WordMatch, term: string) =>
  terms.includes(term) || (prefix !== undefined && term.startsWith(prefix));

/** The condition on `organisations`: in the category, and each word in its name, address or a category's name. */
export async function placeCondition({ db, language }: Context, { q, category }: PlaceFilter) {
  const matches = q ? matchesOf(language, q).slice(0, MAX_WORDS) : [];
  if (!category && matches.length === 0) return sql.lit(true);
  const categories = await listCategories(db);
  const conditions = matches.map((match) => {
    const inText = sql`organisations.words @@ ${vectorQuery([match])}`;
    const named = categories.filter(({ name }) =>
      storedTerms(language, name).some((term) => isMetBy(match, term)),
    );
    if (named.length === 0) return inText;
    return sql`(${inText} or ${isInAny(
      withDescendants(
        categories,
        named.map(({ id }) => id),
      ),
    )})`;
  });
  if (category) conditions.push(isInAny(branchOf(categories, category)));
  return sql<SqlBool>`${sql.join(conditions, sql` and `)}`;
}
