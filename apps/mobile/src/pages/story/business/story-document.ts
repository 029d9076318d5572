import type { NewsStory } from '@city-guide/contract/guide/news';

import { palette, radius, space } from '@/theme';

const STYLE = `
  html { -webkit-text-size-adjust: 100%; font: -apple-system-body; }
  body { margin: 0; display: flow-root; color: ${palette.text}; background: ${palette.canvas};
    font-family: Inter, system-ui, sans-serif; line-height: 1.55; overflow-wrap: anywhere; }
  img { display: block; max-width: 100%; height: auto; margin: 0 0 ${space.md}px; border-radius: ${radius.photo}px; }
  a { color: ${palette.link}; }
  h2, h3 { font-size: 1.15em; line-height: 1.3; }
  figure { margin: ${space.gutter}px 0; }
  figcaption { color: ${palette.muted}; font-size: 0.85em; }
  blockquote { margin: ${space.gutter}px 0; padding-left: ${space.md}px; border-left: 4px solid ${palette.accent}; }
  pre, table { display: block; overflow-x: auto; }
  td, th { padding: ${space.xs}px ${space.sm}px; overflow-wrap: normal; }`;

const asAttribute = (url: string) => url.replaceAll('&', '&amp;').replaceAll('"', '&quot;');

/** The story's cleaned HTML as a page that can load pictures and the app's typeface, and nothing else. */
export function storyDocument({ body, imageUrls }: NewsStory): string {
  const pictures = imageUrls.map(asAttribute).filter((url) => !body.includes(url));
  return `<!doctype html><html><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src https: http:; font-src 'self'; style-src 'unsafe-inline'">
    <meta name="viewport" content="width=device-width, initial-scale=1"><meta name="referrer" content="no-referrer">
    <style>${STYLE}</style></head><body dir="auto">${pictures.map((url) => `<img src="${url}" alt="">`).join('')}${body}</body></html>`;
}
