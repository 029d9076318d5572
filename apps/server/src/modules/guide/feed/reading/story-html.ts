import sanitizeHtml from 'sanitize-html';
import { parseSrcset } from 'srcset';
import { checkHtmlShape } from './limits';

const STORY_TAGS = [
  ...['p', 'div', 'br', 'hr', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'pre', 'code'],
  ...['a', 'img', 'figure', 'figcaption', 'b', 'strong', 'i', 'em', 'u', 's', 'del', 'sub', 'sup', 'small'],
  ...['ul', 'ol', 'li', 'dl', 'dt', 'dd', 'table', 'caption', 'thead', 'tbody', 'tr', 'th', 'td'],
];
const UNSTORABLE = /[\0\p{Cs}]/gu;
/** Tags below this depth are dropped, and their text is kept. */
const KEPT_NESTING = 40;
/** In pixels: enough for a phone. */
const WANTED_WIDTH = 1000;
const WEB_PROTOCOLS = ['http:', 'https:'];
const LINK_PROTOCOLS = [...WEB_PROTOCOLS, 'mailto:', 'tel:'];

/** The absolute form of an address, or undefined if it has none or its protocol is not allowed. */
export function resolveAddress(address: string | undefined, base?: string, protocols = WEB_PROTOCOLS) {
  const url = address?.trim() ? URL.parse(address, base) : null;
  return url && protocols.includes(url.protocol) ? url.href : undefined;
}

/** The smallest candidate that is wide enough, or else the largest. */
function bestOf(srcset = ''): string | undefined {
  const candidates = parseSrcset(srcset)
    .map(({ url, width, density }) => ({ url, size: width ?? density ?? 1 }))
    .sort((a, b) => a.size - b.size);
  return (candidates.find(({ size }) => size >= WANTED_WIDTH) ?? candidates.at(-1))?.url;
}

/** Sites that load pictures lazily keep a placeholder in `src`. */
function pictureOf(attributes: sanitizeHtml.Attributes, base?: string): string | undefined {
  const lazy = [
    ...['data-src', 'data-lazy-src', 'data-original'].map((name) => attributes[name]),
    ...['data-srcset', 'data-lazy-srcset'].map((name) => bestOf(attributes[name])),
  ];
  const isTracker = [attributes.width, attributes.height].some((size) => /^[01](px)?$/.test(size ?? ''));
  if (isTracker) return undefined;
  return [...lazy, attributes.src, bestOf(attributes.srcset)]
    .map((address) => resolveAddress(address, base))
    .find(Boolean);
}

const isEmoji = (attributes: sanitizeHtml.Attributes) =>
  /(^|\s)(wp-smiley|emoji)(\s|$)/.test(attributes.class ?? '') ||
  /\/images\/(core\/emoji|smilies)\//.test(attributes.src ?? '');

/** Cleans a story against the allow-list, makes its addresses absolute and lists its pictures. */
export function cleanStoryHtml(html: string, base?: string): { body: string; imageUrls: string[] } {
  checkHtmlShape(html);
  const imageUrls: string[] = [];
  const body = sanitizeHtml(html.replace(UNSTORABLE, ''), {
    allowedTags: STORY_TAGS,
    allowedAttributes: {
      a: ['href'],
      img: ['src', 'alt'],
      td: ['colspan', 'rowspan'],
      th: ['colspan', 'rowspan'],
    },
    nestingLimit: KEPT_NESTING,
    transformTags: {
      h1: 'h2',
      a: (tagName, attributes) => {
        const href = resolveAddress(attributes.href, base, LINK_PROTOCOLS);
        return href ? { tagName, attribs: { href } } : { tagName: 'span', attribs: attributes };
      },
      img: (tagName, attributes) => {
        // The cleaner writes a replacement's text only inside a tag that it allows.
        if (isEmoji(attributes)) return { tagName: 'b', attribs: attributes, text: attributes.alt };
        const src = pictureOf(attributes, base);
        // A lazy picture is often followed by itself, for browsers without scripts.
        if (!src || src === imageUrls.at(-1)) return { tagName: 'span', attribs: attributes };
        imageUrls.push(src);
        return { tagName, attribs: { src, alt: attributes.alt ?? '' } };
      },
    },
  });
  return { body: body.trim(), imageUrls };
}

export function textOfHtml(html: string): string {
  checkHtmlShape(html);
  const escaped = sanitizeHtml(html, { allowedTags: [], allowedAttributes: {} });
  return escaped.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}

export function htmlOfText(text: string): string {
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return escaped
    .split(/\r?\n\s*\n/)
    .map((paragraph) => `<p>${paragraph}</p>`)
    .join('');
}
