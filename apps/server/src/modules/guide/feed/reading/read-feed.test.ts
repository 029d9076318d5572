import { expect, test } from 'vitest';
import { SAMPLE_CITY } from '../../../../platform/city-settings';
import { readFeed } from './read-feed';

const read = (text) => readFeed('news', { bytes: Buffer.from(text) }, SAMPLE_CITY);

test.each([
  '<?xml version="1.0"?><rss version="2.0"><channel><title>Q&A</title><item><title>A</title><description><![CDATA[It ends with </rss>]]></description></item></channel></rss>',
  '<feed xmlns="http://www.w3.org/2005/Atom"><id>s</id><entry><id>1</id><title>A</title><link href="a"/></entry></feed>',
  '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"><channel><title>S</title></channel><item><title>A</title></item></rdf:RDF>',
  '{"version":"https://jsonfeed.org/version/1","title":"S","items":[{"id":"1","title":"A"}]}',
])('a feed cut anywhere is refused, and a whole one is read: %#', (feed) => {
  expect(read(feed).news).toMatchObject([{ title: 'A' }]);
  for (let length = 0; length < feed.length - 1; length++)
    expect(() => read(feed.slice(0, length))).toThrow(/^The feed/);
});
