import { addTexts, translator } from '@city-guide/contract/texts/translator';
import fc from 'fast-check';
import { h } from 'preact';
import { render } from 'preact-render-to-string';
import { expect, onTestFinished, test } from 'vitest';
import { say } from '../texts';
import { richText } from './rich-text';

const link = (words) => h('a', { href: '/terms' }, words);
const html = (children) => render(h('p', {}, children));

test('a translation places the link where its grammar needs it, and can add no markup', async () => {
  addTexts('de', {
    signIn: { signUp: { terms: 'Ich nehme die <link>Bedingungen</link> <b>jetzt</b> an <hr>' } },
  });
  await translator.changeLanguage('de');
  onTestFinished(() => translator.changeLanguage('en'));
  expect(html(richText('signIn:signUp.terms', { link }))).toBe(
    '<p>Ich nehme die <a href="/terms">Bedingungen</a> jetzt an &lt;hr></p>',
  );
});

test("a user's text is never read as a placeholder, a tag or another text", () => {
  const marks = fc.constantFrom(
    '{{member}}',
    '{{section}}',
    '$t(signIn:title)',
    '$&',
    '<post>',
    '</post>',
    'a',
  );
  fc.assert(
    fc.property(fc.string({ unit: marks }), (typed) => {
      expect(html(richText('office:audit.entry.approve', { post: typed, member: 'B' }))).toBe(
        html(`Approved ${typed} by B`),
      );
      expect(say('feed:record.unknownId', { field: 'eventId', id: typed, section: 'events' })).toBe(
        `eventId: There is no "${typed}" among the events`,
      );
    }),
    { seed: 1 },
  );
});
