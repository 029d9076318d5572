import { catalogue } from './shared/catalogue';
import { faults } from './shared/faults';
import { posts } from './shared/posts';

/** What both the app and the server say. */
export const sharedTexts = { catalogue, faults, posts };
