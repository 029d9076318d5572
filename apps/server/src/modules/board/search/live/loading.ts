import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import type { Context } from '../../../../platform/context';
import { packagePath } from '../../../../platform/paths';
import { showProgress } from '../../../../platform/progress';
import { AdIndex } from '../memory/ad-index';
import type { AdsByTerm, AdTexts } from '../memory/ads-by-term';
import { createLexicon } from '../reader/lexicon';
import { BATCH, listedAfter } from './change-log';

const SCRIPT = packagePath('dist', 'terms-worker.js');

/** A new index of all listed ads. */
export async function indexListedAds({ db, language, settings }: Context): Promise<AdIndex> {
  const index = new AdIndex(createLexicon(language, settings));
  let ads = await listedAfter(db, 0);
  // Starting a thread takes longer than reading a small board.
  if (ads.length < BATCH) return index.add(ads);

  const resourceLimits = { maxYoungGenerationSizeMb: 8 };
  const worker = new Worker(SCRIPT, { workerData: language.code, execArgv: [], resourceLimits });
  async function addTexts(texts: AdTexts[]) {
    worker.postMessage(texts);
    const [terms] = await once(worker, 'message');
    index.text.add(terms as AdsByTerm);
  }

  const progress = showProgress();
  try {
    // The database reads one batch, this thread takes the facts of the one before, and the worker the texts before that.
    for (let texts: AdTexts[] = []; ads.length + texts.length > 0;) {
      const last = ads.at(-1);
      [ads, texts] = await Promise.all([
        last ? listedAfter(db, last.position ?? 0) : [],
        setImmediate(ads).then((batch) => index.addFacts(batch)),
        addTexts(texts),
      ]);
      progress(`Indexed ${index.slots.inUse} ads`);
    }
  } finally {
    await worker.terminate();
  }
  return index.settle();
}
