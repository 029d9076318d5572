import { refusals } from './server/refusals';

/** What only the server says: in the API, on its pages and in mail. */
export const serverTexts = { refusals };
