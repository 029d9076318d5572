import { backend } from '../api/backend';
import { createBackoff } from '../api/freshness';
import { cacheReducer } from './cache-rules';
import { tellLists } from './listed-rows';

const paged = (...pages) => ({ pages: pages.map((items) => ({ items })), pageParams: pages.map(() => null) });

test('memory holds the latest 300 unused replies, a few pages of each, and all that is on screen', () => {
  const entry = (age) => ({
    status: 'fulfilled',
    startedTimeStamp: 1000 - age,
    data: paged([], [], [], [], []),
  });
  const queries = Object.fromEntries(Array.from({ length: 400 }, (_, age) => [`ads(${age})`, entry(age)]));
  const subscribed = backend.internalActions.subscriptionsUpdated([
    { op: 'add', path: ['ads(399)'], value: { screen: {} } },
  ]);
  const kept = cacheReducer({ ...cacheReducer(undefined, { type: 'start' }), queries }, subscribed).queries;
  expect(Object.keys(kept)).toHaveLength(301);
  expect([299, 300, 399].map((age) => kept[`ads(${age})`]?.data.pages.length)).toEqual([3, undefined, 5]);
});

test('a résumé found hidden leaves its list, and a story’s comment count reaches only its own rows', () => {
  const entries = {
    'jobCards({})': { data: paged([{ id: '1' }, { id: '2' }]) },
    'frontPage(undefined)': {
      data: { news: [{ id: '1', commentCount: 0 }], events: [{ id: '1', commentCount: 0 }] },
    },
  };
  tellLists(entries, { endpointName: 'jobPost', originalArgs: { kind: 'resume', id: '1' } });
  tellLists(entries, {
    endpointName: 'story',
    originalArgs: '1',
    data: { id: '1', commentCount: 1, body: 'Long' },
  });
  expect(entries['jobCards({})'].data).toEqual(paged([{ id: '2' }]));
  expect(entries['frontPage(undefined)'].data).toEqual({
    news: [{ id: '1', commentCount: 1 }],
    events: [{ id: '1', commentCount: 0 }],
  });
});

test('the pauses between tries double up to half a minute, and are short again after a quiet spell', () => {
  jest.useFakeTimers();
  const backoff = createBackoff();
  function pause() {
    const from = Date.now();
    backoff.schedule(() => {});
    jest.runAllTimers();
    return (Date.now() - from) / 1000;
  }
  expect(Array.from({ length: 6 }, pause)).toEqual([2, 4, 8, 16, 30, 30]);
  jest.advanceTimersByTime(31_000);
  expect(pause()).toBe(2);
  jest.useRealTimers();
});
