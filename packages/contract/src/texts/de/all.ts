// Model-translated.
import { words } from './server/words';
import { catalogue } from './shared/catalogue';

export const german = { catalogue, words };
