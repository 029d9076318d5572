import { say } from '@city-guide/contract/texts/translator';
import { expect, test, vi } from 'vitest';
import '../server';
import { invalid } from './problem';

vi.mock('@city-guide/contract/texts/translator', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, say: vi.fn(original.say) };
});

test('no text is looked up while modules load, before the language is known', () => {
  invalid([]);
  expect(say.mock.calls).toEqual([['refusals:validation']]);
});
