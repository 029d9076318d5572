import sanitizeHtml from 'sanitize-html';

const STORY_TAGS = [
  ...['p', 'div', 'br', 'hr', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'pre', 'code'],
  ...['a', 'img', 'figure', 'figcaption', 'b', 'strong', 'i', 'em', 'u', 's', 'del', 'sub', 'sup', 'small'],
  ...['ul', 'ol', 'li', 'dl', 'dt', 'dd', 'table', 'caption', 'thead', 'tbody', 'tr', 'th', 'td'],
];
const UNSTORABLE = /[\0\p{Cs}]/gu;
const MAX_NESTING = 40;
const WEB_PROTOCOLS = ['http:', 'https:'];
const LINK_PROTOCOLS = [...WEB_PROTOCOLS, 'mailto:', 'tel:'];

/** The absolute form of an address, or undefined if it has none or its protocol is not allowed. */
export function resolveAddress(address: string | undefined, base?: string, protocols = WEB_PROTOCOLS) {
  const url = address?.trim() ? URL.parse(address, base) : null;
  return url && protocols.includes(url.protocol) ? url.href : undefined;
}

/** Cleans a story against the allow-list, makes its addresses absolute and lists its pictures. */
export function cleanStoryHtml(html: string, base?: string): { body: string; imageUrls: string[] } {
  const imageUrls: string[] = [];
  const body = sanitizeHtml(html.replace(UNSTORABLE, ''), {
    allowedTags: STORY_TAGS,
    allowedAttributes: {
      a: ['href'],
      img: ['src', 'alt'],
      td: ['colspan', 'rowspan'],
      th: ['colspan', 'rowspan'],
    },
    nestingLimit: MAX_NESTING,
    transformTags: {
      h1: 'h2',
      a: (tagName, attributes) => {
        const href = resolveAddress(attributes.href, base, LINK_PROTOCOLS);
        return href ? { tagName, attribs: { href } } : { tagName: 'span', attribs: attributes };
      },
      img: (tagName, attributes) => {
        const isTracker = [attributes.width, attributes.height].some((size) => size === '0' || size === '1');
        // Sites that load pictures lazily keep a placeholder in `src`.
        const src = resolveAddress(attributes['data-src'] ?? attributes.src, base);
        if (!src || isTracker) return { tagName: 'span', attribs: attributes };
        imageUrls.push(src);
        return { tagName, attribs: { src, alt: attributes.alt ?? '' } };
      },
    },
  });
  return { body: body.trim(), imageUrls };
}

export function textOfHtml(html: string): string {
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
