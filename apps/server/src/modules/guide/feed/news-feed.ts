import type { ProviderFeed } from '@city-guide/contract/guide/feed';
import { parseFeed, type AtomFeed, type JsonFeed, type RssFeed } from 'feedsmith';
import { createHash } from 'node:crypto';
import { htmlOfText, resolveAddress, textOfHtml } from './story-html';

type Story = NonNullable<ProviderFeed['news']>[number];
type Entry = {
  guid?: string;
  title?: string;
  html?: string;
  link?: string;
  base?: string;
  date?: string;
  image?: string;
};
type RssItem = Pick<
  RssFeed.Item<string>,
  'guid' | 'title' | 'link' | 'description' | 'content' | 'pubDate' | 'dc' | 'enclosures' | 'media'
>;
type AtomLink = AtomFeed.Link<string>;

const TITLE_FROM_TEXT_LENGTH = 100;

const isImage = ({ type }: { type?: string }) => type?.startsWith('image/');
const pageLink = (links: AtomLink[] = []) => links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;

function mediaImage(media: RssItem['media']): string | undefined {
  const contents = [media, ...(media?.groups ?? [])].flatMap((group) => group?.contents ?? []);
  const picture = contents.find((content) => content.medium === 'image' || isImage(content));
  return picture?.url ?? media?.thumbnails?.[0]?.url;
}

const fromRss = (item: RssItem): Entry => ({
  guid: item.guid?.value,
  title: item.title && textOfHtml(item.title),
  html: item.content?.encoded ?? item.description,
  link: item.link,
  date: item.pubDate ?? item.dc?.dates?.[0],
  image: item.enclosures?.find(isImage)?.url ?? mediaImage(item.media),
});

function atomHtml(text: AtomFeed.Content | undefined): string | undefined {
  if (!text?.value) return undefined;
  return text.type?.includes('html') ? text.value : htmlOfText(text.value);
}

const fromAtom = (entry: AtomFeed.Entry<string>): Entry => ({
  guid: entry.id,
  title: textOfHtml(atomHtml(entry.title) ?? ''),
  html: atomHtml(entry.content) ?? atomHtml(entry.summary),
  link: pageLink(entry.links),
  base: entry.xml?.base,
  date: entry.published ?? entry.updated,
  image: entry.links?.find(isImage)?.href ?? mediaImage(entry.media),
});

const fromJson = (item: JsonFeed.Item<string>): Entry => ({
  guid: item.id,
  title: item.title,
  html: item.content_html ?? htmlOfText(item.content_text ?? item.summary ?? ''),
  link: item.url,
  date: item.date_published ?? item.date_modified,
  image: item.image ?? item.banner_image,
});

function entriesOf(text: string): { site?: string; entries?: Entry[] } {
  const { format, feed } = parseFeed(text);
  if (format === 'atom')
    return { site: feed.xml?.base ?? pageLink(feed.links), entries: feed.entries?.map(fromAtom) };
  if (format === 'json') return { site: feed.home_page_url, entries: feed.items?.map(fromJson) };
  return { site: feed.link, entries: feed.items?.map(fromRss) };
}

/** Only ISO dates and those that spell the month are read: `01/02/2027` could be either of two days. */
function isoTime(date = ''): string | undefined {
  // With no offset it is the city's time, which the import knows.
  if (/^\d{4}-\d\d-\d\d[T ][\d:]+$/.test(date) && Date.parse(date) >= 0) return date;
  const time = /^\d{4}-|[a-z]{3}\w*,? \d/i.test(date) ? Date.parse(date) : NaN;
  return time >= 0 ? new Date(time).toISOString() : undefined;
}

/** Turns RSS, Atom or JSON Feed into the provider feed's news records. Throws if it is none of them. */
export function storiesOfNewsFeed(text: string): Story[] {
  const { site, entries = [] } = entriesOf(text);
  return entries.map(({ guid, title, html = '', link, base, date, image }) => {
    const home = resolveAddress(base, resolveAddress(site)) ?? resolveAddress(site);
    const url = resolveAddress(link, home);
    const identity = guid ?? url ?? `${title}\n${date ?? html}`;
    return {
      id: createHash('sha256').update(identity).digest('hex').slice(0, 24),
      title: title || textOfHtml(html).trim().slice(0, TITLE_FROM_TEXT_LENGTH),
      body: html,
      url: url ?? home,
      imageUrls: image ? [image] : [],
      publishedAt: isoTime(date),
    };
  });
}
