import { feed } from './server/feed';
import { mail } from './server/mail';
import { moderation } from './server/moderation';
import { office } from './server/office';
import { pages } from './server/pages';
import { refusals } from './server/refusals';
import { search } from './server/search';
import { signIn } from './server/sign-in';
import { words } from './server/words';

/** What only the server says: in the API, on its pages and in mail. */
export const serverTexts = { feed, mail, moderation, office, pages, refusals, search, signIn, words };
