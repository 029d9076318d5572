import { feed } from './server/feed';
import { mail } from './server/mail';
import { moderation } from './server/moderation';
import { office } from './server/office';
import { pages } from './server/pages';
import { refusals } from './server/refusals';
import { signIn } from './server/sign-in';

/** What only the server says: in the API, on its pages and in mail. */
export const serverTexts = { feed, mail, moderation, office, pages, refusals, signIn };
