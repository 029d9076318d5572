import { gapsIn } from '../scripts/hermes-gaps.cjs';

test.each([
  ['/packages/contract/src/a.ts', 'Object.groupBy(ads.toSorted(), kind)', ['.toSorted', 'Object.groupBy']],
  ['/packages/contract/src/a.ts', 'groupBy([...ads].sort(), kind)', []],
  ['/node_modules/i18next/dist/a.js', 'new Intl.ListFormat(); Array.fromAsync(all)', ['Array.fromAsync']],
  ['/node_modules/@other/i18n/a.js', 'new Intl.ListFormat()', ['Intl.ListFormat']],
])('in %s, %s is refused for %j', (path, source, gaps) => {
  expect(gapsIn(path, source)).toEqual(gaps);
});
