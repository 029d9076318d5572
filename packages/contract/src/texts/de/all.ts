// Model-translated.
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
import { permissions } from './app/permissions';
import { post } from './app/post';
import { saved } from './app/saved';
import { tickets } from './app/tickets';
import { weather } from './app/weather';
import { feed } from './server/feed';
import { mail } from './server/mail';
import { moderation } from './server/moderation';
import { office } from './server/office';
import { pages } from './server/pages';
import { refusals } from './server/refusals';
import { search } from './server/search';
import { signIn } from './server/sign-in';
import { words } from './server/words';
import { catalogue } from './shared/catalogue';
import { faults } from './shared/faults';
import { posts } from './shared/posts';

export const german = {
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
  permissions,
  post,
  saved,
  tickets,
  weather,
  feed,
  mail,
  moderation,
  office,
  pages,
  refusals,
  search,
  signIn,
  words,
  catalogue,
  faults,
  posts,
};
