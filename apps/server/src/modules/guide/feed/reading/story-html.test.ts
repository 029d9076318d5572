import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanStoryHtml, htmlOfText, textOfHtml } from './story-html';

const BASE = 'https://news.example/a/b';

test.each([
  ['<a href="javascript:x()">Go</a>', 'Go'],
  [
    '<a href="mailto:desk@news.example" target="_top">Write</a>',
    '<a href="mailto:desk@news.example">Write</a>',
  ],
  ['<img src="//cdn.example/a.jpg" onerror="x()">', '<img src="https://cdn.example/a.jpg" alt="" />'],
  ['<img src="blank.gif" data-src="a.jpg">', '<img src="https://news.example/a/a.jpg" alt="" />'],
  ...[
    '<img src="data:image/gif;base64,R0" data-lazy-src="a.jpg"><noscript><img src="a.jpg"></noscript>',
    '<img src="blank.gif" data-original="a.jpg">',
    '<img src="blank.gif" data-srcset="s.jpg 300w, a.jpg 1024w, huge.jpg 4000w">',
    '<img srcset="s.jpg, a.jpg 2x">',
  ].map((html) => [html, '<img src="https://news.example/a/a.jpg" alt="" />']),
  ['<p>A<img src="count.gif" width="1" height="1">B</p>', '<p>AB</p>'],
  ['<h1 style="position:fixed">A</h1><iframe src="/x"></iframe><style>p{}</style>', '<h2>A</h2>'],
])('cleans %s', (html, expected) => {
  expect(cleanStoryHtml(html, BASE).body).toBe(expected);
});

test('an emoji drawn as a picture is text, and never the cover', () => {
  expect(
    cleanStoryHtml('Hi <img class="wp-smiley" src="1f642.png" alt="🙂 <3"><img src="/a.jpg">', BASE),
  ).toEqual({
    body: 'Hi <b>🙂 &lt;3</b><img src="https://news.example/a.jpg" alt="" />',
    imageUrls: ['https://news.example/a.jpg'],
  });
});

test('no mixture of fragments leaves a script, a handler or a relative address', () => {
  const fragment = fc.constantFrom(
    ...[
      '<script>',
      '</script>',
      '<a href="',
      '<img src="',
      '<svg>',
      '<p ',
      '<!--',
      '-->',
      '<',
      '>',
      '"',
      ' ',
    ],
    ...[
      'javascript:x',
      'java\tscript:x',
      'data:text/html,x',
      '/page',
      'onload=x',
      '</a>',
      '<textarea>',
      '<form>',
    ],
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 14 }), (parts) => {
      for (const tag of cleanStoryHtml(parts.join(''), BASE).body.match(/<[^>]*>/g) ?? []) {
        expect(tag).toMatch(/^<(\/?p|\/a|a href="https:[^"]*"|img src="https:[^"]*" alt="" \/)>$/);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('plain text survives the trip through HTML', () => {
  fc.assert(
    fc.property(fc.string(), (text) => textOfHtml(htmlOfText(text)) === text),
    { seed: 1, numRuns: 500 },
  );
});
