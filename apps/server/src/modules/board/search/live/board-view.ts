import type { Context } from '../../../../platform/context';
import { prepared } from '../../../../platform/database/prepared';
import { currentIndex } from './follower';
import { sellerTag, type AdIndex } from '../memory/ad-index';
import type { AdSet } from '../memory/ad-set';

/** The board at one moment. `current` are the ads that have not expired, and `visible` those of them that are not blocked. */
export type BoardView = { index: AdIndex; now: Date; current: AdSet; visible: AdSet };

const blockedBy = ({ db }: Context, memberId: string) =>
  db.selectFrom('blocks').select('blockedId').where('memberId', '=', memberId).modifyEnd(prepared).execute();

/** `look` runs without a pause, so all that it finds is of one moment. */
export async function viewBoard<Result>(
  context: Context,
  viewerId: string | undefined,
  look: (board: BoardView) => Result,
): Promise<Result> {
  const blocks = viewerId ? await blockedBy(context, viewerId) : [];
  const index = await currentIndex(context);
  const now = context.clock.now();
  const current = index.unexpiredAt(now);
  const blocked = { anyOf: blocks.map(({ blockedId }) => ({ tag: sellerTag(blockedId) })) };
  const visible = blocks.length > 0 ? index.filter(current, { not: blocked }) : current;
  return look({ index, now, current, visible });
}
