import { account } from './app/account';
import { ad } from './app/ad';
import { board } from './app/board';
import { common } from './app/common';
import { directory } from './app/directory';
import { discussion } from './app/discussion';
import { events } from './app/events';
import { guide } from './app/guide';
import { inbox } from './app/inbox';
import { jobs } from './app/jobs';
import { myAds } from './app/my-ads';
import { post } from './app/post';
import { saved } from './app/saved';
import { tickets } from './app/tickets';
import { weather } from './app/weather';

/** What only the app says. */
export const appTexts = {
  account,
  ad,
  board,
  common,
  directory,
  discussion,
  events,
  guide,
  inbox,
  jobs,
  myAds,
  post,
  saved,
  tickets,
  weather,
};
