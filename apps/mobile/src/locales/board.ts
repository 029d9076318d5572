import { ad } from './en/ad';
import { board } from './en/board';
import { common } from './en/common';
import { inbox } from './en/inbox';
import { myAds } from './en/my-ads';
import { post } from './en/post';
import { saved } from './en/saved';

export const boardTexts = { common, board, ad, post, myAds, saved, inbox };
