import type { AdStatus, Intent } from '@city-guide/contract/board/states';

/** What the state `sold` is called. The owner of a wanted ad has sold nothing. */
export const soldWord = ({ intent }: { intent?: Intent }) => (intent === 'wanted' ? 'found' : 'sold');

export const statusWord = <Status extends AdStatus>(status: Status, ad: { intent?: Intent }) =>
  status === 'sold' ? soldWord(ad) : status;
