export const STEPS = ['category', 'details', 'photos', 'price'] as const;
export type StepName = (typeof STEPS)[number];

/** The step that shows a field. */
export function stepOf(path: string): StepName {
  if (path.endsWith('category')) return 'category';
  if (path.startsWith('photoIds')) return 'photos';
  return /^(price|phone|attributes.sellerType)/.test(path) ? 'price' : 'details';
}
