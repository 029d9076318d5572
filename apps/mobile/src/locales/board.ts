import { common } from './en/common';

export const boardTexts = { common };
