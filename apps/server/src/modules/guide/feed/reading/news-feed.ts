import type { City } from '@city-guide/contract/common/city';
import type { ProviderFeed } from '@city-guide/contract/guide/feed';
import { parseFeed, type AtomFeed, type JsonFeed, type RssFeed } from 'feedsmith';
import { createHash } from 'node:crypto';
import { orFault, type RecordFault } from './limits';
import { storyDateReader } from './story-date';
import { htmlOfText, resolveAddress, textOfHtml } from './story-html';

type Story = NonNullable<ProviderFeed['news']>[number];
type Entry = {
  guid?: string;
  titleHtml?: string;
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

const OTHER_MEDIA =
  /\.(mp[34]|m4[av]|m3u8|mov|avi|flv|swf|wmv|webm|og[agv]|wav|aac|flac|pdf|zip|docx?|html?)([?#]|$)/i;

/** Many sites say nothing of what they attach, and then it is nearly always the story's picture. */
function isImage({ url, type, medium }: { url?: string; type?: string; medium?: string }) {
  const stated = medium ?? (type === 'application/octet-stream' ? undefined : type);
  return stated ? /^image/i.test(stated) : url !== undefined && !OTHER_MEDIA.test(url);
}

const pageLink = (links: AtomLink[] = []) => links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;

function mediaImage(media: RssItem['media']): string | undefined {
  const groups = [media, ...(media?.groups ?? [])];
  const contents = groups.flatMap((group) => group?.contents ?? []);
  const [widest] = contents.filter(isImage).sort((a, b) => (b.width ?? 0) - (a.width ?? 0));
  return widest?.url ?? [...groups, ...contents].flatMap((each) => each?.thumbnails ?? [])[0]?.url;
}

const fromRss = (item: RssItem): Entry => ({
  guid: item.guid?.value,
  titleHtml: item.title,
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
  titleHtml: atomHtml(entry.title),
  html: atomHtml(entry.content) ?? atomHtml(entry.summary),
  link: pageLink(entry.links),
  base: entry.xml?.base,
  date: entry.published ?? entry.updated,
  image:
    entry.links?.find(({ rel, type, href }) => isImage({ type, url: rel === 'enclosure' ? href : undefined }))
      ?.href ?? mediaImage(entry.media),
});

const fromJson = (item: JsonFeed.Item<string>): Entry => ({
  guid: item.id,
  titleHtml: item.title && htmlOfText(item.title),
  html: item.content_html ?? htmlOfText(item.content_text ?? item.summary ?? ''),
  link: item.url,
  date: item.date_published ?? item.date_modified,
  image: item.image ?? item.banner_image,
});

function entriesOf(text: string): { site?: string; language?: string; entries?: Entry[] } {
  const { format, feed } = parseFeed(text);
  if (format === 'atom')
    return {
      site: feed.xml?.base ?? pageLink(feed.links),
      language: feed.xml?.lang,
      entries: feed.entries?.map(fromAtom),
    };
  if (format === 'json')
    return { site: feed.home_page_url, language: feed.language, entries: feed.items?.map(fromJson) };
  const language = format === 'rss' ? feed.language : undefined;
  return { site: feed.link, language, entries: feed.items?.map(fromRss) };
}

/**
 * Turns RSS, Atom or JSON Feed into the provider feed's news records, with a fault in the place of an entry that is
 * past a limit. Throws if it is none of them.
 */
export function storiesOfNewsFeed(text: string, city: City): (Story | RecordFault)[] {
  const { site, language, entries = [] } = entriesOf(text);
  const readDate = storyDateReader(city, language);

  function storyOf({ guid, titleHtml, html = '', link, base, date, image }: Entry): Story {
    const title = titleHtml && textOfHtml(titleHtml);
    const home = resolveAddress(base, resolveAddress(site)) ?? resolveAddress(site);
    const url = resolveAddress(link, home);
    const identity = guid ?? url ?? `${title}\n${date ?? html}`;
    return {
      id: createHash('sha256').update(identity).digest('hex').slice(0, 24),
      title: title || textOfHtml(html).trim().slice(0, TITLE_FROM_TEXT_LENGTH),
      body: html,
      url: url ?? home,
      imageUrls: image ? [image] : [],
      // A date that cannot be read goes on as it is, so that the import reports it.
      publishedAt: date && (readDate(date) ?? date),
    };
  }

  return entries.map((entry) => orFault(() => storyOf(entry)));
}
