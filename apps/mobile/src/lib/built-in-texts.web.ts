import type { Wording } from '@city-guide/contract/texts/translator';

const content = document.querySelector<HTMLMetaElement>('meta[name=texts]')?.content;

/** The server writes its present texts into the page. */
export const builtInTexts: Wording | undefined = content && JSON.parse(content);
