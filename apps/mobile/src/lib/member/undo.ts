import { showFailure, showToast } from '../toast';
import { watchTurn } from './turn';

/** Tells of a removal that no question came before, and offers to take it back. A failure of that is told too. */
export function offerUndo(text: string, restore: () => unknown) {
  const isSameTurn = watchTurn();
  const undo = async () => isSameTurn() && restore();
  showToast(text, 'success', { undo: () => void undo().catch(showFailure) });
}
