import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { showFailure } from '../toast';

export const showStory = (id: string) => router.push({ pathname: '/news/[id]', params: { id } });
/** With a `date`, its sessions start at that day. */
export const showEvent = (id: string, date?: string) =>
  router.push({ pathname: '/events/[id]', params: { id, date } });
export const showPlace = (id: string) => router.push({ pathname: '/organisations/[id]', params: { id } });

export const openInBrowser = (url: string) => openURL(url).catch(showFailure);
