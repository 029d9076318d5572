// A thread that splits ads' texts into terms, which is a third of the work of loading them.
import { parentPort, workerData } from 'node:worker_threads';
import { createSearchLanguage } from '../../../../platform/language/language';
import { adsByTerm, type AdTexts } from '../memory/ads-by-term';

const language = createSearchLanguage(workerData);

parentPort?.on('message', (ads: AdTexts[]) => parentPort?.postMessage(adsByTerm(language, ads)));
