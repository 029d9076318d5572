import type { Wording } from '@city-guide/contract/texts/translator';
import Constants from 'expo-constants';

/** What `app.config.ts` put into the build, so that a first start offline is in the city's language. */
export const builtInTexts: Wording | undefined = Constants.expoConfig?.extra?.wording;
