import { catalogue } from './shared/catalogue';
import { faults } from './shared/faults';

/** What the contract's rules say, in the app and on the server. */
export const sharedTexts = { catalogue, faults };
