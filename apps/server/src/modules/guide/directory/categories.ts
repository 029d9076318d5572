import type { DirectoryCategory } from '@city-guide/contract/guide/directory';
import { invalid } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { Db } from '../../../schema/tables';

/** The tree in the provider's order. A category whose parent is missing stands at the top. */
export async function listCategories(db: Db): Promise<DirectoryCategory[]> {
  const rows = await db
    .selectFrom('placeCategories')
    .select(['id', 'name', 'parentId'])
    .orderBy('position')
    .execute();
  const ids = new Set(rows.map((row) => row.id));
  return rows.map((row) => (row.parentId && ids.has(row.parentId) ? row : { ...row, parentId: null }));
}

export function withDescendants(categories: DirectoryCategory[], rootIds: string[]): string[] {
  // A set visits what is added while it is iterated, and nothing twice, so a loop of parents ends too.
  const ids = new Set(rootIds);
  for (const id of ids) for (const child of categories) if (child.parentId === id) ids.add(child.id);
  return [...ids];
}

export function branchOf(categories: DirectoryCategory[], id: string): string[] {
  if (categories.some((category) => category.id === id)) return withDescendants(categories, [id]);
  const message = say('refusals:guide.noCategory');
  throw invalid([{ path: 'category', message }], message);
}
