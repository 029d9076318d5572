import { NO_FILTERS } from '@city-guide/contract/board/filters';
import { shippedTexts } from '@city-guide/contract/texts/languages';
import { AdIndex } from '../modules/board/search/memory/ad-index';
import { pageOf } from '../modules/board/search/finding/page';
import { createLexicon } from '../modules/board/search/reader/lexicon';
import { select } from '../modules/board/search/finding/selection';
import { createSearchLanguage } from '../platform/language/language';

export const titlesOf = (items) => JSON.parse(items.within('{"items":[]}')).items.map(({ title }) => title);

/** The search index of some ads, without a server: for the many cases of what a query means. */
export function boardInMemory(locale: string, ads) {
  const index = new AdIndex(
    createLexicon(createSearchLanguage(locale), {
      city: { name: 'Riverton', locale, currency: 'EUR' },
      texts: shippedTexts(locale),
    }),
  );
  index.add(
    ads.map(({ price, ...content }, position) => ({
      id: `ad${position}`,
      memberId: 'seller',
      createdAt: new Date(),
      publishedAt: new Date(),
      expiresAt: new Date('2027-02-01'),
      previousPrice: null,
      position,
      price,
      priceType: price ? 'fixed' : 'free',
      content: { attributes: {}, ...content },
    })),
  );
  const now = new Date('2027-01-07');
  const view = { index, now, current: index.unexpiredAt(now), visible: index.unexpiredAt(now) };
  const search = (q, filters = {}) => select(view, { ...NO_FILTERS, q, ...filters });
  return {
    view,
    search,
    titles: (q, filters?) => titlesOf(pageOf(search(q, filters)).items),
  };
}
